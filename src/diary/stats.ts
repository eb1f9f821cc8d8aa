import { datesOf, spanOfDays } from "./days";
import type { EntryFacts } from "./entry";
import { binByHour, type HourBin } from "./hourBins";
import type { NightWindow } from "./night";
import { countDays } from "./ranges";
import { type Totals, totalsOf } from "./totals";

export type Stats = Totals & {
  daysCovered: number;
  daysWithEntries: number;
  voidsPerDay: number;
  dayVoidsPerDay: number;
  nightVoidsPerDay: number;
  avgVoidMl: number | null;
  intakePerDayMl: number;
  hourBins: HourBin[];
};

/** The figures by calendar day and by the clock's night. Marks change none of them. */
export function summarize(entries: readonly EntryFacts[], night: NightWindow): Stats {
  const totals = totalsOf(entries, night);
  const dates = datesOf(entries.filter(({ kind }) => kind !== "mark"));
  const span = spanOfDays(dates);
  const daysCovered = span ? countDays(span) : 1;
  const { measuredVoids, totalMeasuredVoidMl } = totals;

  return {
    ...totals,
    daysCovered,
    daysWithEntries: dates.length,
    voidsPerDay: totals.voids / daysCovered,
    dayVoidsPerDay: totals.dayVoids / daysCovered,
    nightVoidsPerDay: totals.nightVoids / daysCovered,
    avgVoidMl: measuredVoids > 0 ? Math.round(totalMeasuredVoidMl / measuredVoids) : null,
    intakePerDayMl: Math.round(totals.totalIntakeMl / daysCovered),
    hourBins: binByHour(entries, night, daysCovered),
  };
}
