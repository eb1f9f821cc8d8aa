import { expect } from "@playwright/test";

import { type Preview, test } from "./preview";
import { reach, STATES } from "./states";

const PHONES = [
  { viewport: { width: 360, height: 640 }, bars: { top: 24, bottom: 48 } },
  { viewport: { width: 375, height: 667 }, bars: { top: 20, bottom: 0 } },
];

async function boxOf(app: Preview, name: string) {
  return (await app.control(name).boundingBox())!;
}

for (const { viewport, bars } of PHONES) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport, contextOptions: { reducedMotion: "reduce" }, expectsErrors: true });
    test.beforeEach(({ app }) => app.addSystemBars(bars));

    for (const taps of [["Drink"], ["Void", "Add details"]]) {
      test(`the ${taps[0]} sheet shows Save, the presets and every key`, async ({ app }) => {
        await app.start("three-days");

        await app.tap(...taps);

        for (const name of ["Save", "Add 100 mL", "1", "0", "Backspace"]) {
          await expect(app.control(name)).toBeInViewport({ ratio: 1 });
        }
      });
    }

    test("Make it yesterday comes into view", async ({ app }) => {
      await app.start();
      await app.tap("Drink");

      await app.pick(/^Time/, "23:50");

      await expect(app.control("Make it yesterday")).toBeInViewport({ ratio: 1 });
    });

    test("the drink tiles form even columns", async ({ app }) => {
      await app.start();
      await app.tap("Drink");

      const tiles = await Promise.all(
        ["Water", "Coffee", "Tea", "Soda", "Alcohol", "Soup"].map((name) => boxOf(app, name)),
      );

      expect(new Set(tiles.map(({ width }) => Math.round(width))).size).toBe(1);
      expect(new Set(tiles.map(({ x }) => Math.round(x))).size).toBe(3);
    });

    for (const isTextLarge of [false, true]) {
      for (const state of ["log-toasts", "log-failed"]) {
        test(`no toast covers Void in ${state}${isTextLarge ? ", with large text" : ""}`, async ({
          app,
          page,
        }) => {
          if (isTextLarge) await app.enlargeText();
          await reach(app, STATES[state]!);

          const button = await boxOf(app, "Void");
          const highestToast = (await page.getByTestId("toast").first().boundingBox())!;

          expect(highestToast.y).toBeGreaterThan(button.y + button.height);
        });
      }
    }
  });
}
