import { type DiaryDay, groupByDay, spanOf } from "./days";
import type { Entry } from "./entry";
import { localTimeOf, minuteOf } from "./localTime";
import { type NightWindow, overlapsNight } from "./night";
import { countDays } from "./ranges";
import { type Totals, totalsOf } from "./totals";

/** `voids` and `intakeMl` are per day covered, so over one day they are plain totals. */
export type HourBin = { voids: number; intakeMl: number; isNight: boolean };

export type Stats = Totals & {
  daysCovered: number;
  voidsPerDay: number;
  dayVoidsPerDay: number;
  nightVoidsPerDay: number;
  avgVoidMl: number | null;
  intakePerDayMl: number;
  hourBins: HourBin[];
  /** Only the days that have entries. */
  days: DiaryDay[];
};

/** Every figure on Chart, in the image and in the PDF comes from here. */
export function summarize(entries: readonly Entry[], night: NightWindow): Stats {
  const totals = totalsOf(entries, night);
  const span = spanOf(entries);
  const daysCovered = span ? countDays(span) : 1;
  const { measuredVoids, totalMeasuredVoidMl } = totals;

  return {
    ...totals,
    daysCovered,
    voidsPerDay: totals.voids / daysCovered,
    dayVoidsPerDay: totals.dayVoids / daysCovered,
    nightVoidsPerDay: totals.nightVoids / daysCovered,
    avgVoidMl: measuredVoids > 0 ? Math.round(totalMeasuredVoidMl / measuredVoids) : null,
    intakePerDayMl: Math.round(totals.totalIntakeMl / daysCovered),
    hourBins: binByHour(entries, night, daysCovered),
    days: groupByDay(entries, night),
  };
}

function binByHour(entries: readonly Entry[], night: NightWindow, daysCovered: number): HourBin[] {
  const entriesByHour = Array.from({ length: 24 }, (): Entry[] => []);
  for (const entry of entries) {
    const hour = Math.floor(minuteOf(localTimeOf(entry)) / 60);
    entriesByHour[hour]?.push(entry);
  }
  return entriesByHour.map((sameHour, hour) => {
    const { voids, totalIntakeMl } = totalsOf(sameHour, night);
    return {
      voids: voids / daysCovered,
      intakeMl: totalIntakeMl / daysCovered,
      isNight: overlapsNight(hour * 60, (hour + 1) * 60, night),
    };
  });
}
