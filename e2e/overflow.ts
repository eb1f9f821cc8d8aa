import type { Page } from "@playwright/test";

/** The words that are broken over two lines, run off the screen, or spill out of their control. */
export function damagedWords(page: Page, within = "#root") {
  return page.evaluate((selector) => {
    // Japanese, Korean and Chinese may break after any character.
    const WORD = /[\u2E80-\uD7FF]|(?:(?![\u2E80-\uD7FF])[\p{L}\p{M}\p{N}'’])+/gu;
    const root = document.querySelector(selector)!;
    const damaged: string[] = [];

    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      const image = text.parentElement?.closest("[data-testid=summary-page]");
      if (image && image !== root) continue;
      const bounds = (text.parentElement?.closest("[aria-label]") ?? root).getBoundingClientRect();
      const rightEdge = Math.min(bounds.right, root.getBoundingClientRect().right);

      for (const word of text.textContent?.matchAll(WORD) ?? []) {
        const range = new Range();
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        const { left, right, width } = range.getBoundingClientRect();
        const spills = width > 0 && (left < bounds.left - 1 || right > rightEdge + 1);
        if (spills || range.getClientRects().length > 1) damaged.push(word[0]);
      }
    }
    return damaged;
  }, within);
}

/** How far the summary image's content runs past its foot, and its damaged words. */
export async function imageDamage(page: Page) {
  const overflow = await page
    .getByTestId("summary-page")
    .evaluate((view) => view.scrollHeight - view.clientHeight);
  return { overflow, words: await damagedWords(page, "[data-testid=summary-page]") };
}

/** The smallest page that WebKit prints, in CSS pixels. */
export const SMALLEST_PAPER = { width: 744, height: 990 };

export function pageHeights(printable: Page): Promise<number[]> {
  return printable
    .locator("section")
    .evaluateAll((pages) => pages.map((page) => page.clientHeight));
}
