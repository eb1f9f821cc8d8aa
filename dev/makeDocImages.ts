import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { chromiumOptions } from "./chromium";

const STRIPS = {
  overview: ["light/log", "dark/log-toast", "light/void-sheet", "light/history", "light/chart"],
  logging: ["light/log-toast", "light/void-sheet", "light/drink-sheet", "light/leak-sheet"],
  reviewing: ["light/history", "light/chart", "light/export", "light/settings"],
};

const STYLE = `<style>
  body { display: inline-flex; gap: 12px; margin: 0 }
  img { width: 240px; border: 1px solid #8885; border-radius: 24px }
</style>`;

/** Lays screenshots side by side for the README and the manual. */
async function makeDocImages() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  for (const [name, shots] of Object.entries(STRIPS)) {
    const pngs = shots.map((shot) => readFileSync(`dev/screenshots/390-${shot}.png`, "base64"));
    await page.setContent(
      `<!doctype html>${STYLE}${pngs.map((png) => `<img src="data:image/png;base64,${png}">`).join("")}`,
    );
    await page
      .locator("body")
      .screenshot({ path: `docs/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void makeDocImages();
