import type { Locale } from "../../i18n/locale";
import { type Axis, type Bar, type Look, LOOKS, type Plot, RULES } from "../../report/plot/plot";
import { palettes } from "../../ui/tokens";

import { html, type Html } from "./html";

const { paper: colors } = palettes;

const SIZE = { width: 700, height: 145 };
const AREA = { left: 38, top: 26, width: 624, height: 100 };

const xAt = (share: number) => AREA.left + share * AREA.width;
const yAt = (share: number) => AREA.top + (1 - share) * AREA.height;

/** A plot and its legend, for print. */
export function plotHtml(
  locale: Locale,
  { bands, bars, leftAxis, rightAxis, labels, legend }: Plot,
): Html {
  const rules = RULES.map((share) => line(`M${xAt(0)} ${yAt(share)}H${xAt(1)}`));
  const foot = labels.map(({ left, text }) => [
    line(`M${xAt(left)} ${yAt(0)}v14`),
    label(text, xAt(left) + 3, yAt(0) + 13, "start"),
  ]);
  const left = [label(leftAxis.name, 0, 14, "start"), values(locale, leftAxis, xAt(0) - 6, "end")];
  const right = rightAxis && [
    label(rightAxis.name, SIZE.width, 14, "end"),
    values(locale, rightAxis, xAt(1) + 6, "start"),
  ];
  const keys = legend.map(
    ({ look, text }) =>
      html`<span><svg viewBox="0 0 12 12">${rectangle(look, 1, 1, 10, 10)}</svg> ${text}</span>`,
  );

  return html`<svg class="plot" viewBox="0 0 ${SIZE.width} ${SIZE.height}">
      ${[bands.map(barSvg), rules, bars.map(barSvg), left, right, foot]}
    </svg>
    <p class="legend">${keys}</p>`;
}

function barSvg({ look, left, width, height }: Bar): Html {
  return rectangle(look, xAt(left), yAt(height), width * AREA.width, height * AREA.height);
}

function values(
  { formatNumber }: Locale,
  { max }: Axis,
  x: number,
  anchor: "start" | "end",
): Html[] {
  return RULES.map((share) => label(formatNumber(max * share), x, yAt(share) + 4, anchor));
}

function rectangle(look: Look, x: number, y: number, width: number, height: number): Html {
  const { fill, outline } = LOOKS[look];
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    fill="${colors[fill]}"
    stroke="${outline ? colors[outline] : "none"}"
  />`;
}

function line(path: string): Html {
  return html`<path d="${path}" stroke="${colors.outline}" stroke-width="0.5" />`;
}

function label(text: string, x: number, y: number, anchor: "start" | "end"): Html {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}
