import { useMemo, useState } from "react";

import type { LocalDay } from "../diary/localTime";
import { type Period, periodRange, stepPeriod } from "../diary/ranges";
import { usePresent } from "../services/Present";
import type { DiaryRevision } from "../store/useDiaryRevision";
import { useLastReachableDay } from "../store/useLastReachableDay";

/** The range that Chart shows, and the ways to move it. */
export function useChartRange(diary: DiaryRevision) {
  const { today } = usePresent();
  const lastDay = useLastReachableDay(diary);
  const [period, setPeriod] = useState<Period>("day");
  // Null means today, whichever day that has become.
  const [selectedDay, setSelectedDay] = useState<LocalDay | null>(null);
  const day = Math.min(selectedDay ?? today, lastDay);
  return useMemo(() => {
    const goTo = (target: LocalDay) => setSelectedDay(target === today ? null : target);
    return {
      period,
      day,
      lastDay,
      range: periodRange(period, day),
      goTo,
      step: (step: 1 | -1) => goTo(stepPeriod(period, day, step, lastDay)),
      setPeriod,
    };
  }, [period, day, lastDay, today]);
}

export type ChartRange = ReturnType<typeof useChartRange>;
