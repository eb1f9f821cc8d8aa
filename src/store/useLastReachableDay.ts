import { useMemo } from "react";

import type { LocalDay } from "../diary/localTime";
import { lastReachableDay } from "../diary/ranges";
import { usePresent } from "../services/Present";

import type { DiaryRevision } from "./useDiaryRevision";

/** How far forward arrows and date pickers go. */
export function useLastReachableDay(diary: DiaryRevision): LocalDay {
  const lastEntryDay = useMemo(() => diary.lastDay(), [diary]);
  return lastReachableDay(usePresent().today, lastEntryDay);
}
