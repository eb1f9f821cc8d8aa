import { type Entry, hasSymptoms, isDrink, isVoid } from "./entry";
import { isAtNight, type NightWindow } from "./night";

const STRONG_URGENCY = 3;

export type Totals = {
  voids: number;
  dayVoids: number;
  nightVoids: number;
  measuredVoids: number;
  totalMeasuredVoidMl: number;
  maxVoidMl: number | null;
  drinks: number;
  measuredDrinks: number;
  totalIntakeMl: number;
  leaks: number;
  padChanges: number;
  strongUrges: number;
};

export function totalsOf(entries: readonly Entry[], night: NightWindow): Totals {
  const voids = entries.filter(isVoid);
  const drinks = entries.filter(isDrink);
  const voidsAndLeaks = entries.filter(hasSymptoms);
  const voidedMl = measuredVolumes(voids);
  const intakeMl = measuredVolumes(drinks);

  return {
    voids: voids.length,
    dayVoids: voids.filter((entry) => !isAtNight(entry, night)).length,
    nightVoids: voids.filter((entry) => isAtNight(entry, night)).length,
    measuredVoids: voidedMl.length,
    totalMeasuredVoidMl: sum(voidedMl),
    maxVoidMl: voidedMl.length > 0 ? voidedMl.reduce((a, b) => Math.max(a, b)) : null,
    drinks: drinks.length,
    measuredDrinks: intakeMl.length,
    totalIntakeMl: sum(intakeMl),
    leaks: voidsAndLeaks.filter((entry) => entry.leak !== "none").length,
    padChanges: voidsAndLeaks.filter((entry) => entry.padChanged).length,
    strongUrges: voidsAndLeaks.filter((entry) => (entry.urgency ?? 0) >= STRONG_URGENCY).length,
  };
}

/** A sum of volumes, and how many of its entries were measured. With none, there is no sum. */
export type VolumeTotal = { volumeMl: number | null; measured: number; count: number };

export function volumeTotalsOf(totals: Totals): { voided: VolumeTotal; intake: VolumeTotal } {
  return {
    voided: volumeTotal(totals.totalMeasuredVoidMl, totals.measuredVoids, totals.voids),
    intake: volumeTotal(totals.totalIntakeMl, totals.measuredDrinks, totals.drinks),
  };
}

function volumeTotal(sumMl: number, measured: number, count: number): VolumeTotal {
  return { volumeMl: measured > 0 ? sumMl : null, measured, count };
}

function measuredVolumes(entries: { volumeMl: number | null }[]): number[] {
  return entries.map((entry) => entry.volumeMl).filter((volumeMl) => volumeMl !== null);
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
