import { useMemo } from "react";

import { nearestDay } from "../db/nearestDay";
import type { LocalDay } from "../diary/localTime";
import { type DayRange, lastReachableDay } from "../diary/ranges";
import { usePresent } from "../services/Present";

import { useDiaryRevision } from "./useDiaryRevision";

export function useDiarySpan(): DayRange | null {
  const diary = useDiaryRevision();
  return useMemo(() => diary.span(), [diary]);
}

/** How far forward arrows and date pickers go. */
export function useLastReachableDay(): LocalDay {
  return lastReachableDay(usePresent().today, useDiarySpan());
}

export function useNearestDay(to: LocalDay): LocalDay | null {
  const diary = useDiaryRevision();
  return useMemo(() => nearestDay(diary, to), [diary, to]);
}
