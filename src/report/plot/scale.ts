import type { VolumeUnit } from "../../diary/units";

/** Each halves to a round number, for the middle rule. */
const ROUND_MAXIMA = [1, 2, 3, 4, 6, 8, 10];

/** Keeps the intake axis meaningful, and never 0, in a range without drinks. */
const LEAST_INTAKE_MAXIMUM: Record<VolumeUnit, number> = { ml: 100, floz: 4 };

/** The top of an axis of voids. Counts get an even one, so that no label reads half a void. */
export function voidsMaximum(voids: number[]): number {
  const peak = Math.max(...voids);
  const areCounts = peak > 2 || voids.every(Number.isInteger);
  return areCounts ? Math.max(2, Math.ceil(peak / 2) * 2) : roundUp(Math.max(0.1, peak));
}

export function intakeMaximum(amounts: number[], unit: VolumeUnit): number {
  return roundUp(Math.max(LEAST_INTAKE_MAXIMUM[unit], ...amounts));
}

function roundUp(peak: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(peak));
  return Math.min(...ROUND_MAXIMA.map((step) => step * magnitude).filter((top) => top >= peak));
}
