import type { Moment } from "./entry";
import { MAX_FUTURE_MIN } from "./limits";
import { DAY_MS, type LocalTime, localTimeOf, MINUTE_MS } from "./localTime";

/** The phone's present zone: its east-positive offset, in minutes, at any instant. */
export type Zone = (instant: number) => number;

/**
 * Moves a moment to another local time. One logged in the phone's zone follows that zone across
 * clock changes, and one logged elsewhere keeps its offset. But a reading of the time that has
 * passed always wins over one that is still to come.
 */
export function retime(moment: Moment, time: LocalTime, zone: Zone, now: number): Moment {
  const { occurredAt, tzOffsetMin: own } = moment;
  if (isSameMinute(time, localTimeOf(moment))) return { occurredAt, tzOffsetMin: own };

  const here = offsetsAt(time, zone);
  const isFromThisZone = offsetsAt(localTimeOf(moment), zone).includes(own);
  const readingAt = (tzOffsetMin: number) => ({
    occurredAt: time - tzOffsetMin * MINUTE_MS,
    tzOffsetMin,
  });
  // Its own offset comes first, which keeps an entry on its own side of a repeated hour.
  const preferred = readingAt(!isFromThisZone || here.includes(own) ? own : Math.max(...here));

  const readings = [preferred, ...here.map(readingAt)];
  return readings.find((reading) => !isTooFarAhead(reading.occurredAt, now)) ?? preferred;
}

export function isTooFarAhead(occurredAt: number, now: number): boolean {
  return occurredAt > latestAllowed(now);
}

/** Only a wrong clock makes an entry later than this. */
export function latestAllowed(now: number): number {
  return now + MAX_FUTURE_MIN * MINUTE_MS;
}

function isSameMinute(a: LocalTime, b: LocalTime): boolean {
  return Math.floor(a / MINUTE_MS) === Math.floor(b / MINUTE_MS);
}

/** The offsets that a wall-clock time can have: both sides' in a repeated or a skipped hour. */
function offsetsAt(time: LocalTime, zone: Zone): number[] {
  const around = [zone(time - DAY_MS), zone(time + DAY_MS)];
  const real = around.filter((offsetMin) => zone(time - offsetMin * MINUTE_MS) === offsetMin);
  return real.length > 0 ? real : around;
}
