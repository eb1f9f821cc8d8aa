import { writeFile } from "node:fs/promises";

import { test } from "./preview";
import { reach, STATES } from "./states";

const FOLDER = "dev/screenshots";
const SETTLE_MS = 500;

const VIEWS = [
  { name: "390", viewport: { width: 390, height: 844 }, bars: { top: 47, bottom: 34 } },
  { name: "360", viewport: { width: 360, height: 640 }, locale: "en-US" },
  { name: "360-large", viewport: { width: 360, height: 640 }, hasLargeText: true },
];

for (const {
  name,
  viewport,
  hasLargeText,
  locale = "en-GB",
  bars = { top: 24, bottom: 0 },
} of VIEWS) {
  for (const colorScheme of ["light", "dark"] as const) {
    test.describe(`${name}-${colorScheme}`, () => {
      test.use({
        viewport,
        colorScheme,
        locale,
        contextOptions: { reducedMotion: "reduce" },
        expectsErrors: true,
      });

      for (const [state, steps] of Object.entries(STATES)) {
        test(state, async ({ app, page }) => {
          if (hasLargeText) await app.enlargeText();
          await app.addSystemBars(bars);
          await reach(app, steps);
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `${FOLDER}/${name}-${colorScheme}/${state}.png` });
        });
      }
    });
  }
}

const EXPORTS = [
  { name: "three-days", sample: "three-days", range: "Last 7 days" },
  { name: "week", sample: "2000", range: "Last 7 days" },
  { name: "month", sample: "month", range: "All" },
];

for (const { name, sample, range } of EXPORTS) {
  test(`exports of ${name}`, async ({ app, page }) => {
    await app.start(sample);
    await app.tap("Chart", "Export", range);
    const image = await app.download("Share image");
    const printable = await app.download("Share PDF");

    await page.setContent(printable.buffer.toString());
    await page.pdf({ path: `${FOLDER}/exports/${name}.pdf`, preferCSSPageSize: true });
    await writeFile(`${FOLDER}/exports/${name}.png`, image.buffer);
  });
}
