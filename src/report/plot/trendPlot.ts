import { trendOf, type TrendStep } from "../../diary/clinic/trend";
import { formatDay } from "../../i18n/dates";
import { t } from "../../i18n/t";

import { type Bar, inSlot, type Plot } from "./plot";
import { voidsMaximum } from "./scale";

const SHARE_OF_SLOT = 0.76;
const LABEL_COUNT = 4;

/** A bar a step, with overnight voids at the foot and daytime voids on top of them. */
export function trendPlot({ period, steps }: ReturnType<typeof trendOf>): Plot {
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

  const slotsPerLabel = Math.ceil(slots.length / LABEL_COUNT);
  const labels = slots.flatMap((step, slot) => {
    const hasRoom = slots.length - slot >= slots.length / (LABEL_COUNT + 1);
    const isDue = slot % slotsPerLabel === 0 || (slot % slotsPerLabel === 1 && !slots[slot - 1]);
    if (!step || !isDue || !hasRoom) return [];
    return {
      left: slot / slots.length,
      text: formatDay(step.dates.first, period === "day" ? "short" : "shortMonthYear"),
    };
  });

  return {
    bands: [],
    bars,
    leftAxis: { name: t("days.voids"), max, color: "text" },
    rightAxis: null,
    labels,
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
