import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { palettes } from "../src/ui/tokens";

import { chromiumOptions } from "./chromium";

const { light, dark } = palettes;
const mark = readFileSync("assets/icon-src/mark.svg", "utf8");

const ICONS = [
  { file: "icon", colors: light, ground: light.page, zoom: 1.4 },
  { file: "mark", colors: light, ground: "none", zoom: 1 },
  { file: "mark-dark", colors: dark, ground: "none", zoom: 1 },
];

/** Draws the icon and splash images from their one SVG source, in the colours of the tokens. */
async function makeIcons() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { file, colors, ground, zoom } of ICONS) {
    await page.setContent(`<style>
      body { margin: 0; overflow: hidden; background: ${ground} }
      svg { scale: ${zoom} }
      .upper { fill: ${colors.sage} }
      .lower { fill: ${colors.accent} }
    </style>${mark}`);
    await page.screenshot({ path: `assets/${file}.png`, omitBackground: ground === "none" });
  }
  await browser.close();
}

void makeIcons();
