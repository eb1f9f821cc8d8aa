import { sum } from "../../diary/lists";

import { FONT_SIZE } from "./metrics";

/** The most that a character takes in a phone's fonts, in ems. The first match counts. */
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;'!()fijlrtI]/, 0.42],
  [/[mwMW@%æœ]/, 1],
  [/[0-9a-zß-ÿ]/, 0.64],
  [/[ -\u024F]/, 0.86],
  [/[\u0250-\u1FFF\u3000-\uD7FF\uFF00-\uFFEF]/, 1.05],
];
const WIDEST = 1.45;

/** How many lines a text takes at the most, in a column of a width. Nothing here can measure it. */
export function countLines(text: string, width: number): number {
  return sum(text.split("\n").map((paragraph) => wrap(paragraph, width)));
}

function wrap(paragraph: string, width: number): number {
  let lines = 1;
  let used = 0;
  // A word goes whole to the next line. Only one that is longer than a line is broken.
  for (const word of paragraph.match(/\S+\s*|\s+/g) ?? []) {
    const widths = [...word].map(widthOf);
    if (used > 0 && used + sum(widths) > width) used = width;
    for (const characterWidth of widths) {
      if (used + characterWidth > width) {
        lines++;
        used = 0;
      }
      used += characterWidth;
    }
  }
  return lines;
}

function widthOf(character: string): number {
  return FONT_SIZE * (WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST);
}
