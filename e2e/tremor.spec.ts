import { expect } from "@playwright/test";

import { type Preview, test } from "./preview";

test.use({ viewport: { width: 360, height: 640 } });

async function doubleTap(app: Preview, name: string) {
  const spot = await app.centerOf(name);
  await app.tapQuickly([spot, spot], 300);
}

test("a double tap on a leak's Save logs no void", async ({ app, page }) => {
  // At this size, Save lies over the Void button.
  await page.setViewportSize({ width: 390, height: 844 });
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

test("2 and 5 at their shared edge, and then 0, make 250", async ({ app, page }) => {
  await app.start();
  await app.tap("Drink");
  await page.waitForTimeout(1000);
  const { x, y } = await app.centerOf("2");

  await app.tapQuickly([{ x, y: y + 22 }, { x, y: y + 38 }, await app.centerOf("0")], 100);

  await expect(page.getByLabel("Amount, 250 mL")).toBeVisible();
});

test("a tap where Add details was, just after it has gone, opens no other entry", async ({
  app,
  page,
}) => {
  await app.start("three-days");
  await app.tap("Void");
  const spot = await app.centerOf("Add details");
  await app.control("Add details").waitFor({ state: "hidden" });

  await app.tapQuickly([spot], 0);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await expect(page.getByTestId("toast")).toHaveCount(0);
  await app.tapQuickly([spot], 0);
  await expect(page.getByRole("dialog")).toHaveCount(1);
});

test("a finger that bounces after a long press leaves Undo in view", async ({ app, page }) => {
  await app.start("three-days");
  await app.tap("History");
  const spot = await app.centerOf(/^Yesterday at 23:10/);

  await app.swipe(spot, spot, { holdMs: 1200 });
  await app.tapQuickly([spot], 300);

  await expect(app.control("Undo")).toBeInViewport();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("Backspace four times on a saved drink presses nothing else", async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.start("three-days");
  await app.tap(/Water, 400 mL/);
  await page.waitForTimeout(600);

  await app.tapQuickly(Array(4).fill(await app.centerOf("Backspace")), 600);

  await expect(page.getByLabel("No amount")).toBeVisible();
  await app.tap("Cancel");
  await expect(app.control(/Water, 400 mL/)).toBeVisible();
});

test("a toast stays where it is while others come and go", async ({ app, page }) => {
  await app.start();
  await app.tap("Leak", "Save", "Void");
  const spot = await app.centerOf("Add details");

  await expect(page.getByTestId("toast").first()).toHaveAttribute("aria-hidden", "true");
  await page.waitForTimeout(300);

  expect(await app.centerOf("Add details")).toEqual(spot);
});
