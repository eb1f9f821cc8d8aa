import type { EntryFacts } from "../entry";
import { localDayOf } from "../localTime";
import type { DayRange } from "../ranges";

import type { ClinicDay } from "./clinicDays";

const LONGEST_GAP_DAYS = 6;

/** The last run of daytimes logged in full, with the adjoining dates that have entries. */
export function latestDiary(
  days: readonly ClinicDay[],
  entries: readonly EntryFacts[],
): DayRange | null {
  const fullDates = days.filter(({ daytime }) => daytime.isFull).map(({ date }) => date);
  let last = fullDates.at(-1);
  if (last === undefined) return null;

  let first = last;
  for (const date of fullDates.toReversed()) {
    if (first - date - 1 > LONGEST_GAP_DAYS) break;
    first = date;
  }

  const datesWithEntries = new Set(entries.map(localDayOf));
  while (datesWithEntries.has(first - 1)) first--;
  while (datesWithEntries.has(last + 1)) last++;
  return { first, last };
}
