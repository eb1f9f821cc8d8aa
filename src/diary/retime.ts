import type { Moment } from "./entry";
import { MAX_FUTURE_MIN } from "./limits";
import { type LocalTime, localTimeOf, MINUTE_MS } from "./localTime";

/** The phone's present zone: its east-positive offset, in minutes, at any instant. */
export type Zone = (instant: number) => number;

/**
 * Moves a moment to another local time. One logged in the phone's zone follows that zone across
 * clock changes, and one logged elsewhere keeps its offset.
 */
export function retime(moment: Moment, time: LocalTime, zone: Zone): Moment {
  const { occurredAt, tzOffsetMin } = moment;
  if (isSameMinute(time, localTimeOf(moment))) return { occurredAt, tzOffsetMin };

  const isFromThisZone = zone(occurredAt) === tzOffsetMin;
  const offsetMin = isFromThisZone ? offsetAtLocalTime(time, tzOffsetMin, zone) : tzOffsetMin;
  return { occurredAt: time - offsetMin * MINUTE_MS, tzOffsetMin: offsetMin };
}

export function isTooFarAhead(occurredAt: number, now: number): boolean {
  return occurredAt > now + MAX_FUTURE_MIN * MINUTE_MS;
}

function isSameMinute(a: LocalTime, b: LocalTime): boolean {
  return Math.floor(a / MINUTE_MS) === Math.floor(b / MINUTE_MS);
}

/** Starting from the old offset keeps an entry on its own side of a repeated hour. */
function offsetAtLocalTime(time: LocalTime, oldOffsetMin: number, zone: Zone): number {
  return zone(time - oldOffsetMin * MINUTE_MS);
}
