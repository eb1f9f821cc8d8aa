import { expect } from "@playwright/test";

import { sampleNamed } from "../dev/samples/samples";
import { threeDays } from "../dev/samples/threeDays";
import { LANGUAGE_CODES } from "../src/diary/settings";
import { NOW } from "../test/entries";
import { localeOf } from "../test/texts";

import { damagedWords, imageDamage, pageHeights, SMALLEST_PAPER } from "./overflow";
import { test } from "./preview";

const LONG_NAME = "Wwwww ".repeat(6).trim();

for (const language of LANGUAGE_CODES) {
  test.describe(language, () => {
    const { t } = localeOf(language);
    const settings = { language, patientName: LONG_NAME };
    // A 12-hour clock is the wider.
    test.use({
      locale: "en-US",
      isMobile: false,
      viewport: { width: 360, height: 640 },
      contextOptions: { reducedMotion: "reduce" },
    });

    test("the toasts are whole, and the keypad fits", async ({ app, page }) => {
      await app.addSystemBars({ top: 24, bottom: 48 });
      await app.startWith(threeDays(NOW), settings);

      await app.tap(t("entry.kinds.bed"), t("entry.kinds.void"));
      expect(await damagedWords(page)).toEqual([]);

      await app.tap(t("entry.kinds.intake"));
      await expect(app.control("0")).toBeInViewport({ ratio: 1 });
    });

    for (const sample of ["7-days-marked", "200-days-marked"]) {
      test(`the image and the PDF of ${sample} hold everything`, async ({ app, page }) => {
        await app.startWith(sampleNamed(sample, NOW), settings);

        await app.tap(t("tabs.history"), t("actions.export"), t("export.all"));
        const printable = await app.openPrintable(t("export.sharePdf"));
        await printable.setViewportSize(SMALLEST_PAPER);

        expect(await imageDamage(page)).toEqual({ overflow: 0, words: [] });
        expect(Math.max(...(await pageHeights(printable)))).toBeLessThanOrEqual(
          SMALLEST_PAPER.height,
        );
        expect([...new Set(await damagedWords(printable, "body"))]).toEqual([]);
      });
    }
  });
}
