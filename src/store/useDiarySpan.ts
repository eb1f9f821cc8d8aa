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
  return lastReachableDay(usePresent().today, useDiarySpan());
}
