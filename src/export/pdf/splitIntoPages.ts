import type { Entry } from "../../diary/entry";

/** What fits on Letter, the shorter paper, with room to spare for a wider font. */
const LINES_PER_PAGE = 41;
const NOTE_CHARACTERS_PER_LINE = 16;

/**
 * Cuts a day into tables that each fit a page. iOS prints with WebKit, which does not repeat the
 * header of a table that runs over, so no table is allowed to.
 */
export function splitIntoPages(entries: readonly Entry[]): Entry[][] {
  const pages: Entry[][] = [];
  let linesLeft = 0;
  for (const entry of entries) {
    const lines = linesOf(entry);
    if (lines > linesLeft) {
      pages.push([]);
      linesLeft = LINES_PER_PAGE;
    }
    pages.at(-1)?.push(entry);
    linesLeft -= lines;
  }
  return pages;
}

function linesOf(entry: Entry): number {
  return Math.max(1, Math.ceil((entry.note ?? "").length / NOTE_CHARACTERS_PER_LINE));
}
