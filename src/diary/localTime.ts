import { UTCDateMini } from "@date-fns/utc/date/mini";

import type { Moment } from "./entry";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const NOON_MIN = 12 * 60;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

/**
 * What the wall clock read, as milliseconds since it read 1 January 1970, 00:00. Every day is
 * 24 hours long on this scale, and nothing on it depends on the phone's present zone.
 */
export type LocalTime = number;

/** A calendar date, as days since 1 January 1970. */
export type LocalDay = number;

export function localTimeOf({ occurredAt, tzOffsetMin }: Moment): LocalTime {
  return occurredAt + tzOffsetMin * MINUTE_MS;
}

export function byLocalTime(a: Moment, b: Moment): number {
  return localTimeOf(a) - localTimeOf(b);
}

export function localTimeAt(day: LocalDay, minuteOfDay = 0): LocalTime {
  return day * DAY_MS + minuteOfDay * MINUTE_MS;
}

/** A day's last millisecond. */
export function endOf(day: LocalDay): LocalTime {
  return localTimeAt(day + 1) - 1;
}

export function dayOf(time: LocalTime): LocalDay {
  return Math.floor(time / DAY_MS);
}

/** Minutes after midnight. */
export function minuteOf(time: LocalTime): number {
  return Math.floor((time - localTimeAt(dayOf(time))) / MINUTE_MS);
}

export function localDayOf(moment: Moment): LocalDay {
  return dayOf(localTimeOf(moment));
}

export function localMinuteOf(moment: Moment): number {
  return minuteOf(localTimeOf(moment));
}

/** For date-fns, which would read a plain `Date` in the phone's zone. */
export function toZonelessDate(time: LocalTime): Date {
  return new UTCDateMini(time);
}

/** 2027-01-05 10:50:00 */
export function toIsoDateTime(time: LocalTime): string {
  return new Date(time).toISOString().slice(0, 19).replace("T", " ");
}

/** 2027-01-05 */
export function toIsoDate(day: LocalDay): string {
  return toIsoDateTime(localTimeAt(day)).slice(0, 10);
}

/** Null unless the text is a date as `toIsoDate` writes it. */
export function fromIsoDate(text: string): LocalDay | null {
  const day = dayOf(Date.parse(`${text}T00:00:00Z`));
  return Number.isInteger(day) && toIsoDate(day) === text ? day : null;
}
