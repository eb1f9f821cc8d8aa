import type { DiaryRepository } from "../db/repository";
import type { LocalDay } from "../diary/localTime";
import { type DayRange, lastReachableDay } from "../diary/ranges";

import { usePresent } from "./Present";
import { useDiaryRead } from "./useDiaryRead";

export function useDiarySpan(): DayRange | null {
  return useDiaryRead(readSpan);
}

/** How far forward arrows and date pickers go. */
export function useLastReachableDay(): LocalDay {
  return lastReachableDay(usePresent().today, useDiarySpan());
}

const readSpan = (diary: DiaryRepository) => diary.span();
