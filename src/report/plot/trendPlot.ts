import { trendOf, type TrendStep } from "../../diary/clinic/trend";
import { isInOneYear } from "../../i18n/dates";
import type { Locale } from "../../i18n/locale";

import { type Bar, inSlot, type Plot } from "./plot";
import { voidsMaximum } from "./scale";

const SHARE_OF_SLOT = 0.76;
/** The share of the plot's width that a date needs. */
const LABEL_WIDTH = 0.24;

/** A bar a step, with overnight voids at the foot and daytime voids on top of them. */
export function trendPlot(
  { t, formatDay }: Locale,
  { period, steps }: ReturnType<typeof trendOf>,
): Plot {
  const slots = withGaps(steps);
  const totalOf = ({ daytime, overnight }: TrendStep) => daytime.voids + overnight.voids;
  const max = voidsMaximum(steps.map(totalOf));

  const bars = slots
    .flatMap((step, slot): Bar[] => {
      if (!step) return [];
      const { daytime, overnight } = step;
      const place = inSlot(slot, slots.length, SHARE_OF_SLOT);
      return [
        { ...place, look: daytime.isFull ? "daytime" : "inPart", height: totalOf(step) / max },
        {
          ...place,
          look: overnight.isFull ? "overnight" : "inPart",
          height: overnight.voids / max,
        },
      ];
    })
    .filter(({ height }) => height > 0);

  const span = { first: steps[0]?.dates.first ?? 0, last: steps.at(-1)?.dates.last ?? 0 };
  const dayPattern = isInOneYear(span) ? "short" : "numeric";

  return {
    bands: [],
    bars,
    leftAxis: { name: t("days.voids"), max, color: "text" },
    rightAxis: null,
    labels: datedSlots(slots).map(({ left, date }) => ({
      left,
      text: formatDay(date, period === "day" ? dayPattern : "shortMonthYear"),
    })),
    legend: [
      { look: "daytime", text: t("stats.daytime") },
      { look: "overnight", text: t("days.overnight") },
      { look: "inPart", text: t("days.inPart") },
    ],
  };
}

/** One empty slot stands for any time without entries, so that two diaries a year apart both show. */
function withGaps(steps: TrendStep[]): (TrendStep | null)[] {
  return steps.flatMap((step, index) => {
    const previous = steps[index - 1];
    return previous && step.dates.first > previous.dates.last + 1 ? [null, step] : [step];
  });
}

/** As many as have room. The first bar after a gap comes first, since nothing else tells its date. */
function datedSlots(slots: (TrendStep | null)[]) {
  const candidates = slots.flatMap((step, slot) =>
    step ? { left: slot / slots.length, date: step.dates.first, startsRun: !slots[slot - 1] } : [],
  );
  const chosen: typeof candidates = [];
  for (const candidate of [...candidates.filter(({ startsRun }) => startsRun), ...candidates]) {
    const neighbours = [1, ...chosen.map(({ left }) => left)];
    if (neighbours.every((left) => Math.abs(left - candidate.left) >= LABEL_WIDTH)) {
      chosen.push(candidate);
    }
  }
  return chosen.sort((a, b) => a.left - b.left);
}
