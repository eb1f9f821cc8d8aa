import { expect, type Locator } from "@playwright/test";

import { test } from "./preview";

/** The values that a style takes, frame by frame, during an action and for a moment after it. */
async function valuesDuring(
  view: Locator,
  property: "transform" | "opacity",
  action: () => Promise<unknown>,
) {
  const values = await view.evaluateHandle((element, name) => {
    const seen = new Set<string>();
    new MutationObserver(() => seen.add(element.style[name])).observe(element, {
      attributes: true,
    });
    return seen;
  }, property);
  await action();
  await view.page().waitForTimeout(600);
  return values.evaluate((seen) => [...seen]);
}

test("a pressed button dips, and springs back", async ({ app }) => {
  await app.start();
  const spot = await app.centerOf("Void");

  const scales = await valuesDuring(app.control("Void"), "transform", () =>
    app.swipe(spot, spot, { holdMs: 300 }),
  );

  expect(scales).toContain("scale(0.96)");
  await expect(app.control("Void")).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
});

test("a toggle's knob slides", async ({ app, page }) => {
  await app.start();
  await app.tap("Leak");

  const places = await valuesDuring(page.getByTestId("knob"), "transform", () =>
    app.tap("Pad changed"),
  );

  expect(places.length).toBeGreaterThan(2);
});

test("a toast fades when its time is up", async ({ app, page }) => {
  await app.start();
  await app.tap("Void");
  const bar = page.getByTestId("toast").locator("> *");
  await expect(bar).toHaveCSS("opacity", "1");

  const opacities = await valuesDuring(bar, "opacity", () =>
    app.control("Undo").waitFor({ state: "hidden" }),
  );

  expect(opacities.length).toBeGreaterThan(2);
});
