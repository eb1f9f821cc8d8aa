import type { Moment } from "./entry";
import { DAY_MINUTES, localTimeOf, minuteOf } from "./localTime";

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

export function isAtNight(moment: Moment, night: NightWindow): boolean {
  const minute = minuteOf(localTimeOf(moment));
  return overlapsNight(minute, minute + 1, night);
}

export function overlapsNight(startMin: number, endMin: number, night: NightWindow): boolean {
  return nightBands(night).some((band) => band.startMin < endMin && startMin < band.endMin);
}
