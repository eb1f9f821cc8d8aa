import { useMemo } from "react";

import { usePresentMinute } from "../services/Present";
import { useDiaryRevision } from "../store/useDiaryRevision";

import { readLog } from "./readLog";

export function useLog() {
  const now = usePresentMinute();
  const diary = useDiaryRevision();
  return useMemo(() => readLog(diary, now), [diary, now]);
}
