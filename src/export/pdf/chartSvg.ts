import { nightBands } from "../../diary/night";
import { type ClockStyle, formatHour } from "../../i18n/dates";
import { formatNumber } from "../../i18n/numbers";
import { t } from "../../i18n/t";
import type { RangeReport } from "../../report/readRange";
import { BAR_SHARE_OF_HOUR, chartScale, TICKS } from "../../report/scale";
import { palettes } from "../../ui/tokens";

import { type Html, html } from "./html";

const { paper: colors } = palettes;

const HOUR_WIDTH = 26;
const LEFT = 38;
const RIGHT = LEFT + 24 * HOUR_WIDTH;
const TOP = 30;
const BOTTOM = 180;

const xAt = (hour: number) => LEFT + hour * HOUR_WIDTH;
const yAt = (share: number) => BOTTOM - share * (BOTTOM - TOP);

/** The hourly chart for print, on the same scale and night bands as the screen's. */
export function chartSvg({ stats, night }: RangeReport, clockStyle: ClockStyle): Html {
  const { voids, voidsMax, intake, intakeMax } = chartScale(stats.hourBins, "ml");
  const margin = (1 - BAR_SHARE_OF_HOUR) / 2;

  const bands = nightBands(night).map(({ startMin, endMin }) =>
    column(startMin / 60, endMin / 60, 1, colors.duskTint),
  );
  const rules = TICKS.map((tick) => [
    html`<path d="M${LEFT} ${yAt(tick)}H${RIGHT}" stroke="${colors.outline}" stroke-width="0.5" />`,
    label(formatNumber(voidsMax * tick), LEFT - 6, yAt(tick) + 4, "end"),
    label(formatNumber(intakeMax * tick), RIGHT + 6, yAt(tick) + 4, "start"),
  ]);
  const bars = voids.map((value, hour) =>
    column(hour + margin, hour + 1 - margin, value / voidsMax, colors.accent),
  );
  const points = intake
    .map((value, hour) => `${xAt(hour + 0.5)},${yAt(value / intakeMax)}`)
    .join(" ");
  const hours = voids.map((_, hour) =>
    hour % 2 === 0
      ? label(formatHour(hour, clockStyle), xAt(hour + 0.5), BOTTOM + 16, "middle")
      : null,
  );
  const axisNames = [
    label(t("chart.voidsAxis"), LEFT - 6, TOP - 12, "end"),
    label(t("units.names.ml"), RIGHT + 6, TOP - 12, "start"),
    label(t("pdf.hourAxis"), xAt(12), BOTTOM + 32, "middle"),
  ];

  return html`<svg viewBox="0 0 700 226" font-size="11">
    ${[bands, rules, bars, hours, axisNames]}
    <g fill="none" stroke-linejoin="round">
      <polyline points="${points}" stroke="${colors.page}" stroke-width="3.5" />
      <polyline
        points="${points}"
        stroke="${colors.text}"
        stroke-width="1.5"
        stroke-dasharray="5 3"
      />
    </g>
  </svg>`;
}

function column(fromHour: number, toHour: number, share: number, fill: string): Html {
  return html`<path
    d="M${xAt(fromHour)} ${BOTTOM}V${yAt(share)}H${xAt(toHour)}V${BOTTOM}Z"
    fill="${fill}"
  />`;
}

function label(text: string, x: number, y: number, anchor: "start" | "middle" | "end"): Html {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}
