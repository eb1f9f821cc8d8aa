import { useMemo } from "react";

import type { DayRange } from "../diary/ranges";
import { useDiaryRevision } from "../store/useDiaryRevision";

import { type RangeReport, readRange } from "./readRange";

/** The same object until the range's days or the diary change. */
export function useReport({ first, last }: DayRange): RangeReport {
  const diary = useDiaryRevision();
  return useMemo(() => readRange(diary, { first, last }), [diary, first, last]);
}
