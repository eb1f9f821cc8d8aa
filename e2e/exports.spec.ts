import { expect } from "@playwright/test";

import { test } from "./preview";

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at a density of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor, colorScheme: "dark", locale: "en-US" });

    test("the fullest image is 1170×2532 and holds all its content", async ({ app, page }) => {
      await app.start("2000");
      await app.tap("History", "Export", "Last 7 days");

      const { buffer: png } = await app.download("Share image");
      const overflow = await page
        .getByTestId("summary-page")
        .evaluate((view) => view.scrollHeight - view.clientHeight);

      expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1170, 2532]);
      expect(overflow).toBe(0);
    });
  });
}

test.describe("on Letter paper", () => {
  const letter = { width: 816, height: 1056 };
  test.use({ locale: "en-US", viewport: letter, isMobile: false });

  test("each part of the printable diary fits on one page", async ({ app, context }) => {
    await app.start("2000");
    await app.tap("Chart", "Export", "Last 7 days");

    const printable = await app.download("Share PDF");
    const page = await context.newPage();
    await page.setContent(printable.buffer.toString());
    const heights = await page
      .locator("section")
      .evaluateAll((parts) => parts.map((part) => part.clientHeight));

    expect(heights.length).toBeGreaterThan(7);
    expect(Math.max(...heights)).toBeLessThan(letter.height);
  });
});
