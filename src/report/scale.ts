import type { HourBin } from "../diary/stats";
import { ML_PER_UNIT, type VolumeUnit } from "../diary/units";

export const BAR_SHARE_OF_HOUR = 0.7;

/** Where each axis has a rule and a label, as shares of its height, top first. */
export const TICKS = [1, 0.5, 0];

/** Each halves to a round number, for the middle rule. */
const ROUND_MAXIMA = [1, 2, 3, 4, 6, 8, 10];

/** Keeps the intake axis meaningful, and never 0, in a range without drinks. */
const LEAST_INTAKE_MAXIMUM: Record<VolumeUnit, number> = { ml: 100, floz: 4 };

/** The two series and the top of each axis. Intake is in `unit`. A top is always above 0. */
export function chartScale(hourBins: HourBin[], unit: VolumeUnit) {
  const voids = hourBins.map((bin) => bin.voids);
  const intake = hourBins.map((bin) => bin.intakeMl / ML_PER_UNIT[unit]);
  const voidsPeak = Math.max(...voids);
  const areCounts = voids.every(Number.isInteger);

  return {
    voids,
    intake,
    // Counts get an even top, so that no label reads half a void.
    voidsMax: areCounts
      ? Math.max(2, Math.ceil(voidsPeak / 2) * 2)
      : roundUp(Math.max(0.1, voidsPeak)),
    intakeMax: roundUp(Math.max(LEAST_INTAKE_MAXIMUM[unit], ...intake)),
  };
}

export type ChartScale = ReturnType<typeof chartScale>;

function roundUp(peak: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(peak));
  return Math.min(...ROUND_MAXIMA.map((step) => step * magnitude).filter((top) => top >= peak));
}
