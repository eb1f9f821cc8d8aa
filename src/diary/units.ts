import { type EntryFacts, hasVolume } from "./entry";

export const VOLUME_UNITS = ["ml", "floz"] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

/** The ounce is the US fluid ounce. */
export const ML_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, floz: 29.5735295625 };

/** Half up, also where a sum of fractions has come out a hair under the half. */
export function roundToTenth(value: number): number {
  return Math.round(value * 10 + 1e-9) / 10;
}

/** A volume as it is stored: whole mL. */
export function toMl(amount: number, unit: VolumeUnit): number {
  return Math.round(amount * ML_PER_UNIT[unit]);
}

/** A volume as it is shown: whole mL, or ounces to a tenth. Something never reads as 0 ounces. */
export function fromMl(volumeMl: number, unit: VolumeUnit): number {
  if (unit === "ml" || volumeMl === 0) return Math.round(volumeMl);
  return Math.max(0.1, roundToTenth(volumeMl / ML_PER_UNIT[unit]));
}

/** The mL of a volume that has been rounded for display. */
export function asShown(volumeMl: number, unit: VolumeUnit): number {
  return fromMl(volumeMl, unit) * ML_PER_UNIT[unit];
}

/** The entries with each volume as its row shows it, so that a total is the sum of the rows. */
export function roundedAsShown<Item extends EntryFacts>(entries: Item[], unit: VolumeUnit): Item[] {
  if (unit === "ml") return entries;
  return entries.map((entry) =>
    hasVolume(entry) && entry.volumeMl !== null
      ? { ...entry, volumeMl: asShown(entry.volumeMl, unit) }
      : entry,
  );
}
