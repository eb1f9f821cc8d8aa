import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { startOfMonth } from "date-fns/startOfMonth";

import { dayOf, type LocalDay, localTimeAt, toZonelessDate } from "./localTime";

/** Both days are included. */
export type DayRange = { first: LocalDay; last: LocalDay };

export const PERIODS = ["day", "week", "month"] as const;
export type Period = (typeof PERIODS)[number];

export function daysEndingOn(last: LocalDay, count: number): DayRange {
  return { first: last - count + 1, last };
}

export function countDays({ first, last }: DayRange): number {
  return last - first + 1;
}

export function holds(outer: DayRange, inner: DayRange): boolean {
  return outer.first <= inner.first && inner.last <= outer.last;
}

export function includesDay({ first, last }: DayRange, day: LocalDay): boolean {
  return first <= day && day <= last;
}

export function overlapOf(a: DayRange, b: DayRange): DayRange | null {
  const overlap = { first: Math.max(a.first, b.first), last: Math.min(a.last, b.last) };
  return overlap.first <= overlap.last ? overlap : null;
}

export function widen({ first, last }: DayRange, days: number): DayRange {
  return { first: first - days, last: last + days };
}

export function periodRange(period: Period, day: LocalDay): DayRange {
  switch (period) {
    case "day":
      return daysEndingOn(day, 1);
    case "week":
      return daysEndingOn(day, 7);
    case "month":
      return { first: onCalendar(day, startOfMonth), last: onCalendar(day, endOfMonth) };
  }
}

/** The day one period later or earlier, and never past `limit`. */
export function stepPeriod(period: Period, day: LocalDay, step: 1 | -1, limit: LocalDay): LocalDay {
  const stepped =
    period === "month"
      ? onCalendar(day, (date) => addMonths(date, step))
      : day + step * countDays(periodRange(period, day));
  return Math.min(stepped, limit);
}

/** An entry logged further east can be dated tomorrow here, and must stay within reach. */
export function lastReachableDay(today: LocalDay, lastEntryDay: LocalDay | null): LocalDay {
  return Math.max(today, lastEntryDay ?? today);
}

/** Moves one end of a range, and takes the other along rather than reverse the two. */
export function moveEnd(range: DayRange, end: keyof DayRange, day: LocalDay): DayRange {
  return end === "first"
    ? { first: day, last: Math.max(day, range.last) }
    : { first: Math.min(day, range.first), last: day };
}

function onCalendar(day: LocalDay, move: (date: Date) => Date): LocalDay {
  return dayOf(move(toZonelessDate(localTimeAt(day))).getTime());
}
