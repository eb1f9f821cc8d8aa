import type { DrinkType, IntakeEntry } from "./entry";
import { gather } from "./lists";
import { VolumeUnit, fromMl } from "./units";

/** About ten days' worth, so that a new habit soon shows. */
export const RECENT_DRINK_COUNT = 60;
const USUAL_COUNT = 3;

export type UsualDrink = { type: DrinkType; volumeMl: number };

/** The most frequent pairs of type and amount among drinks given latest first. Ties go to the later. */
export function usualDrinks(drinks: readonly IntakeEntry[], unit: VolumeUnit): UsualDrink[] {
  const measured = drinks.flatMap(({ type, volumeMl }) =>
    volumeMl === null ? [] : { type, volumeMl },
  );
  const alike = gather(measured, ({ type, volumeMl }) => `${type} ${fromMl(volumeMl, unit)}`);
  return [...alike.values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, USUAL_COUNT)
    .flatMap((group) => group.slice(0, 1));
}
