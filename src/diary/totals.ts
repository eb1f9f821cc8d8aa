import {
  type EntryFacts,
  type EntryWithSymptoms,
  type FactsOf,
  hasSymptoms,
  type IntakeEntry,
  type VoidEntry,
} from "./entry";
import { isAtNight, type NightWindow } from "./night";

const STRONG_URGENCY = 3;

export type Totals = ReturnType<typeof noTotals>;

function noTotals() {
  return {
    voids: 0,
    dayVoids: 0,
    nightVoids: 0,
    measuredVoids: 0,
    totalMeasuredVoidMl: 0,
    maxVoidMl: null as number | null,
    drinks: 0,
    measuredDrinks: 0,
    totalIntakeMl: 0,
    leaks: 0,
    leaksByActivity: { cough: 0, exercise: 0, on_the_way: 0, asleep: 0, other: 0 },
    padChanges: 0,
    ratedUrges: 0,
    strongUrges: 0,
  };
}

export function totalsOf(entries: readonly EntryFacts[], night: NightWindow): Totals {
  const totals = noTotals();
  for (const entry of entries) {
    if (entry.kind === "void") addVoid(totals, entry, night);
    if (entry.kind === "intake") addDrink(totals, entry);
    if (hasSymptoms(entry)) addSymptoms(totals, entry);
  }
  return totals;
}

function addVoid(totals: Totals, entry: FactsOf<VoidEntry>, night: NightWindow): void {
  totals.voids++;
  if (isAtNight(entry, night)) totals.nightVoids++;
  else totals.dayVoids++;

  if (entry.volumeMl === null) return;
  totals.measuredVoids++;
  totals.totalMeasuredVoidMl += entry.volumeMl;
  totals.maxVoidMl = Math.max(totals.maxVoidMl ?? 0, entry.volumeMl);
}

function addDrink(totals: Totals, { volumeMl }: FactsOf<IntakeEntry>): void {
  totals.drinks++;

  if (volumeMl === null) return;
  totals.measuredDrinks++;
  totals.totalIntakeMl += volumeMl;
}

function addSymptoms(totals: Totals, entry: FactsOf<EntryWithSymptoms>): void {
  if (entry.padChanged) totals.padChanges++;
  if (entry.urgency !== null) totals.ratedUrges++;
  if ((entry.urgency ?? 0) >= STRONG_URGENCY) totals.strongUrges++;

  if (entry.leak === "none") return;
  totals.leaks++;
  if (entry.activity) totals.leaksByActivity[entry.activity]++;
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
