import { useMemo } from "react";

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
  const diary = useDiaryRevision();
  const lastEntryDay = useMemo(() => diary.lastDay(), [diary]);
  return lastReachableDay(usePresent().today, lastEntryDay);
}
