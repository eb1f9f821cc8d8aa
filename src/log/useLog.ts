import { useMemo } from "react";

import type { LocalDay } from "../diary/localTime";
import { useDiaryRevision } from "../store/useDiaryRevision";

import { readLog } from "./readLog";

export function useLog(today: LocalDay) {
  const diary = useDiaryRevision();
  return useMemo(() => readLog(diary, today), [diary, today]);
}
