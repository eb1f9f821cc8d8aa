import { createHash } from "node:crypto";

import { expect } from "@playwright/test";

import { markedNights } from "../dev/samples/markedNights";
import { sampleNamed } from "../dev/samples/samples";
import { aVoid, NOW, times } from "../test/entries";

import { imageDamage, pageHeights, SMALLEST_PAPER } from "./overflow";
import { test } from "./preview";

const LONGEST_NAME = "Wwwww ".repeat(10).trim();

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at a density of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor, colorScheme: "dark", locale: "en-US" });

    test("the fullest image is 1170×2532 and holds all its content", async ({ app, page }) => {
      await app.startWith(sampleNamed("7-days-marked", NOW), { patientName: LONGEST_NAME });
      await app.tap("History", "Export", "Last 7 days");

      const { buffer: png } = await app.download("Share image");

      expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1170, 2532]);
      expect(await imageDamage(page)).toEqual({ overflow: 0, words: [] });
    });
  });
}

test("cold launches at any processor speed give the same image", async ({ app }) => {
  test.slow();
  await app.startWith(markedNights(NOW));
  const hashes = new Set<string>();

  for (const slowdown of [1, 6, 1, 3, 2]) {
    await app.slowProcessor(slowdown);
    await app.launch();
    await app.tap("History", "Export", "Last 3 days");
    const { buffer } = await app.download("Share image");
    hashes.add(createHash("sha1").update(buffer).digest("hex"));
  }

  expect(hashes.size).toBe(1);
});

test.describe("on the smallest page that WebKit prints", () => {
  const paper = SMALLEST_PAPER;
  test.use({ locale: "en-US", viewport: paper, isMobile: false });

  const withNotes = (count: number, note: string) => times(count, () => aVoid({ note }));

  const DIARIES = {
    "a marked week": sampleNamed("7-days-marked", NOW),
    "a busy month": sampleNamed("1200", NOW),
    "thirteen Japanese notes": withNotes(13, "夜中に目が覚めた".repeat(6)),
    "notes full of line breaks": withNotes(3, `a${"\n".repeat(198)}b`),
    "notes of wide letters and emoji": [
      ...withNotes(9, "WMW ".repeat(50)),
      ...withNotes(9, "💧".repeat(200)),
    ],
  };

  for (const [name, entries] of Object.entries(DIARIES)) {
    test(`each page of ${name} fits`, async ({ app }) => {
      await app.startWith(entries, { patientName: LONGEST_NAME });

      await app.tap("History", "Export", "All");
      const page = await app.openPrintable();
      const heights = await pageHeights(page);

      expect(heights.length).toBeGreaterThan(2);
      expect(Math.max(...heights)).toBeLessThanOrEqual(paper.height);
      expect(await page.evaluate(() => document.body.scrollWidth)).toBe(paper.width);
    });
  }

  test("a note keeps its line breaks and its own direction", async ({ app }) => {
    await app.startWith(withNotes(1, "כאב אחרי Cola בבוקר!\nשוב"));

    await app.tap("History", "Export");
    const note = (await app.openPrintable()).getByText("Cola");

    await expect(note).toHaveCSS("direction", "rtl");
    expect(await note.innerText()).toContain("!\n");
  });
});
