import type { ColorName } from "../../ui/tokens";

/** Where each axis has a rule and a label, as shares of its height, top first. */
export const RULES = [1, 0.5, 0];

/** They differ in lightness or by an outline, so that a plot still reads in grey. */
export const LOOKS = {
  voids: { fill: "accent", outline: null },
  intake: { fill: "sageTint", outline: "sage" },
  nightWindow: { fill: "duskTint", outline: null },
  daytime: { fill: "accentSoft", outline: null },
  overnight: { fill: "dusk", outline: null },
  inPart: { fill: "card", outline: "outline" },
} satisfies Record<string, { fill: ColorName; outline: ColorName | null }>;

export type Look = keyof typeof LOOKS;

/** A rectangle that stands on the plot's foot. Its measures are shares of the plot's. */
export type Bar = { look: Look; left: number; width: number; height: number };

export type Axis = { name: string; max: number; color: ColorName };

/** A chart at any size. The screen, the image and the PDF each draw the same one. */
export type Plot = {
  /** Behind the rules. */
  bands: Bar[];
  /** Back to front. */
  bars: Bar[];
  leftAxis: Axis;
  rightAxis: Axis | null;
  /** Left to right. Each stands to the right of a mark. */
  labels: { left: number; text: string }[];
  legend: { look: Look; text: string }[];
};

/** The place of a bar that fills a share of one of `count` equal slots. */
export function inSlot(slot: number, count: number, share: number) {
  return { left: (slot + (1 - share) / 2) / count, width: share / count };
}
