import { type EntryFacts, isVoid, type MarkEntry } from "../entry";
import { lastIndexUpTo } from "../lists";
import {
  byLocalTime,
  dayOf,
  HOUR_MS,
  type LocalDay,
  type LocalTime,
  localTimeAt,
  localTimeOf,
} from "../localTime";
import type { NightWindow } from "../night";
import type { DayRange } from "../ranges";
import { totalsOf, type VolumeTotal, volumeTotalsOf } from "../totals";

import type { Night } from "./nights";
import type { Spell } from "./spells";
import { type MorningToMorning, splitIntoDays } from "./splitIntoDays";

/** A first void later than this after getting up no longer holds just the night's urine. */
const FIRST_VOID_WITHIN_MS = 2 * HOUR_MS;

/** A daytime or a night. */
export type DayPart<Item = EntryFacts> = {
  entries: Item[];
  voids: number;
  /** It has ended by the clock, and lies wholly within the range. */
  isOver: boolean;
  isFull: boolean;
  /** It is among those that the means are taken over. */
  isCounted: boolean;
};

/** A day as a clinic counts it: from morning to morning, named for the date on which it starts. */
export type ClinicDay<Item = EntryFacts> = {
  date: LocalDay;
  night: Night;
  daytime: DayPart<Item>;
  overnight: DayPart<Item>;
  voided: VolumeTotal;
  voidedOvernight: VolumeTotal;
  intake: VolumeTotal;
  leaks: number;
  padChanges: number;
};

type Source<Item> = {
  range: DayRange;
  entries: readonly Item[];
  /** Those just outside the range too, since they say where its first and last nights lie. */
  marks: readonly MarkEntry[];
  window: NightWindow;
  now: LocalTime;
};

/** The days that have entries, earliest first. */
export function clinicDaysOf<Item extends EntryFacts>(source: Source<Item>): ClinicDay<Item>[] {
  const { range, entries, marks, window, now } = source;
  const times = entries.map(localTimeOf).sort((a, b) => a - b);
  const isOver = ({ start, end }: Spell) =>
    start >= localTimeAt(range.first) && end <= Math.min(now, localTimeAt(range.last + 1));

  const days = splitIntoDays(entries, marks, window).flatMap((day, index, all) => {
    const { start, night, daytime, overnight } = day;
    if (daytime.length + overnight.length === 0) return [];

    const { hasMorning, hasEvening, hasDawn } = signsOfLogging(day, times);
    const totals = totalsOf([...daytime, ...overnight], window);
    const nightsUrine = voidsOfTheNight(day, all[index + 1]?.daytime ?? []);
    return {
      date: dayOf(start),
      night,
      daytime: dayPart(
        daytime,
        isOver({ start, end: night.start }),
        daytime.some(isVoid) && hasMorning && hasEvening,
      ),
      overnight: dayPart(overnight, isOver(night), hasEvening && hasDawn),
      ...volumeTotalsOf(totals),
      voidedOvernight: volumeTotalsOf(totalsOf(nightsUrine, window)).voided,
      leaks: totals.leaks,
      padChanges: totals.padChanges,
    };
  });
  return days.some(({ overnight }) => overnight.isFull) ? days : days.map(countNightAsItStands);
}

/** Any entry near the day's start, the night's start or its end shows that logging was going on. */
function signsOfLogging({ start, night }: MorningToMorning, times: LocalTime[]) {
  function hasEntry(around: LocalTime, hoursBefore: number, hoursAfter: number) {
    const latest = times[lastIndexUpTo(times, around + hoursAfter * HOUR_MS - 1)];
    return latest !== undefined && latest >= around - hoursBefore * HOUR_MS;
  }
  return {
    hasMorning: hasEntry(start, 0, 6),
    hasEvening: hasEntry(night.start, 4, 2),
    hasDawn: hasEntry(night.end, 6, 6),
  };
}

function dayPart<Item extends EntryFacts>(entries: Item[], isOver: boolean, hasEverySign: boolean) {
  const isFull = isOver && hasEverySign;
  return { entries, voids: entries.filter(isVoid).length, isOver, isFull, isCounted: isFull };
}

/** The night's voids and the morning's first. None, unless both marks and that void are there. */
function voidsOfTheNight(
  { night, overnight }: MorningToMorning,
  nextDaytime: EntryFacts[],
): EntryFacts[] {
  if (!night.hasBedMark || !night.hasUpMark) return [];
  const [firstVoid] = nextDaytime.filter(isVoid).sort(byLocalTime);
  if (!firstVoid) return [];
  const isInTime = localTimeOf(firstVoid) - night.end <= FIRST_VOID_WITHIN_MS;
  return isInTime ? [...overnight.filter(isVoid), firstVoid] : [];
}

/** For a diary kept on separate days by someone who sleeps through: no night of theirs has a dawn. */
function countNightAsItStands<Item>(day: ClinicDay<Item>): ClinicDay<Item> {
  const isCounted = day.daytime.isFull && day.overnight.isOver;
  return { ...day, overnight: { ...day.overnight, isCounted } };
}

/** When the next daytime or night ends, and so the figures change with no new entry. */
export function nextEnd(days: readonly ClinicDay[], now: LocalTime): LocalTime {
  return days.flatMap(({ night }) => [night.start, night.end]).find((end) => end > now) ?? Infinity;
}

/** A part that was not logged is not a part with no voids. */
export function wasLogged({ voids, isCounted }: DayPart): boolean {
  return voids > 0 || isCounted;
}
