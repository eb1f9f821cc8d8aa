import type { Moment } from "./entry";
import { DAY_MINUTES, localMinuteOf } from "./localTime";

/** Minutes after midnight. The start is night and the end is day. */
export type NightWindow = { nightStartMin: number; nightEndMin: number };

/** A stretch of night that does not cross midnight. */
type NightBand = { startMin: number; endMin: number };

export const defaultNight: NightWindow = { nightStartMin: 22 * 60, nightEndMin: 6 * 60 };

export function isValidNight({ nightStartMin, nightEndMin }: NightWindow): boolean {
  return nightStartMin !== nightEndMin;
}

/** The window laid on one day: a single band, or two when it wraps midnight. */
export function nightBands({ nightStartMin, nightEndMin }: NightWindow): NightBand[] {
  if (nightStartMin < nightEndMin) return [{ startMin: nightStartMin, endMin: nightEndMin }];

  const evening = { startMin: nightStartMin, endMin: DAY_MINUTES };
  return nightEndMin === 0 ? [evening] : [{ startMin: 0, endMin: nightEndMin }, evening];
}

export function isAtNight(moment: Moment, { nightStartMin, nightEndMin }: NightWindow): boolean {
  const minute = localMinuteOf(moment);
  return nightStartMin < nightEndMin
    ? minute >= nightStartMin && minute < nightEndMin
    : minute >= nightStartMin || minute < nightEndMin;
}

/** How long the clock takes from one minute of the day to another, past midnight if need be. */
export function minutesFrom(startMin: number, endMin: number): number {
  return (endMin - startMin + DAY_MINUTES) % DAY_MINUTES;
}

export function overlapsNight(startMin: number, endMin: number, night: NightWindow): boolean {
  return nightBands(night).some((band) => band.startMin < endMin && startMin < band.endMin);
}
