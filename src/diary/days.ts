import type { Entry, Moment } from "./entry";
import { gather } from "./lists";
import { type LocalDay, localDayOf } from "./localTime";
import type { NightWindow } from "./night";
import type { DayRange } from "./ranges";
import { type Totals, totalsOf } from "./totals";
import { roundedAsShown, type VolumeUnit } from "./units";

export type DiaryDay = { day: LocalDay; entries: Entry[]; totals: Totals };

/** Each local date that has an entry, once. */
export function datesOf(entries: readonly Moment[]): LocalDay[] {
  return [...new Set(entries.map(localDayOf))];
}

/** The local dates that have entries, earliest first. Each keeps its entries in the given order. */
export function groupByDay(
  entries: readonly Entry[],
  settings: NightWindow & { volumeUnit: VolumeUnit },
): DiaryDay[] {
  return [...gather(entries, localDayOf)]
    .map(([day, sameDay]) => ({
      day,
      entries: sameDay,
      totals: totalsOf(roundedAsShown(sameDay, settings.volumeUnit), settings),
    }))
    .sort((a, b) => a.day - b.day);
}

/** From the earliest entry's local date to the latest one's. */
export function spanOf(entries: readonly Moment[]): DayRange | null {
  return spanOfDays(datesOf(entries));
}

export function spanOfDays(days: readonly LocalDay[]): DayRange | null {
  if (days.length === 0) return null;
  return {
    first: days.reduce((a, b) => Math.min(a, b)),
    last: days.reduce((a, b) => Math.max(a, b)),
  };
}
