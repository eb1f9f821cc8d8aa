import { useState } from "react";

import type { LocalDay } from "../diary/localTime";
import { type Period, periodRange, stepPeriod } from "../diary/ranges";
import { usePresent } from "../services/Present";
import { useLastReachableDay } from "../store/useDiarySpan";

/** The range that Chart shows, and the ways to move it. */
export function useChartRange() {
  const { today } = usePresent();
  const lastDay = useLastReachableDay();
  const [period, setPeriod] = useState<Period>("day");
  // Null means today, whichever day that has become.
  const [selectedDay, setSelectedDay] = useState<LocalDay | null>(null);
  const day = Math.min(selectedDay ?? today, lastDay);
  const range = periodRange(period, day);

  const goTo = (target: LocalDay) => setSelectedDay(target === today ? null : target);

  return {
    period,
    day,
    lastDay,
    range,
    goTo,
    step: (step: 1 | -1) => goTo(stepPeriod(period, day, step, lastDay)),
    setPeriod,
  };
}

export type ChartRange = ReturnType<typeof useChartRange>;
