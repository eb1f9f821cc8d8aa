import { datesOf, spanOfDays } from "./days";
import type { EntryFacts, EntryKind } from "./entry";
import { binByHour, type HourBin } from "./hourBins";
import type { NightWindow } from "./night";
import { countDays } from "./ranges";
import { type Totals, totalsOf } from "./totals";
import { VolumeUnit, asShown } from "./units";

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

/** A mark only says where a night lies. */
export function givesFigures({ kind }: { kind: EntryKind }): boolean {
  return kind !== "mark";
}

/** The figures by calendar day and by the clock's night. A mean volume is rounded in `unit`. */
export function summarize(
  entries: readonly EntryFacts[],
  night: NightWindow,
  unit: VolumeUnit = "ml",
): Stats {
  const totals = totalsOf(entries, night);
  const dates = datesOf(entries.filter(givesFigures));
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
    avgVoidMl: measuredVoids > 0 ? asShown(totalMeasuredVoidMl / measuredVoids, unit) : null,
    intakePerDayMl: asShown(totals.totalIntakeMl / daysCovered, unit),
    hourBins: binByHour(entries, night, daysCovered),
  };
}
