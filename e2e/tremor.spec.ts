import { expect } from "@playwright/test";

import { type Preview, test } from "./preview";

// On a small screen, the leak sheet's Save lies over the Void button.
test.use({ viewport: { width: 360, height: 640 } });

/** Two taps on one spot, stamped 300 ms apart however slow the machine is. */
async function doubleTap(app: Preview, name: string) {
  const devtools = await app.page.context().newCDPSession(app.page);
  const spot = await app.centerOf(name);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.3]) {
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [spot],
      timestamp,
    });
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
    await app.page.waitForTimeout(400);
  }
}

test("a double tap on a leak's Save logs no void", async ({ app }) => {
  await app.start();
  await app.tap("Leak");

  await doubleTap(app, "Save");

  await expect(app.rows()).toHaveCount(1);
});

test("a double tap on Drink presses nothing in its sheet", async ({ app, page }) => {
  await app.start();

  await doubleTap(app, "Drink");

  await expect(page.getByLabel("No amount")).toBeVisible();
});
