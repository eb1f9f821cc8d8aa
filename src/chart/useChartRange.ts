import { useMemo } from "react";
import { create } from "zustand";

import type { LocalDay } from "../diary/localTime";
import { type Period, periodRange, stepPeriod } from "../diary/ranges";
import { usePresent } from "../services/Present";
import { useLastReachableDay } from "../services/useDiarySpan";

/** A null day means today, whichever day that has become. */
export const useChartSelection = create<{ period: Period; day: LocalDay | null }>(() => ({
  period: "day",
  day: null,
}));

/** The range that Chart shows, and the ways to move it. */
export function useChartRange() {
  const { today } = usePresent();
  const lastDay = useLastReachableDay();
  const { period, day: selectedDay } = useChartSelection();
  const day = Math.min(selectedDay ?? today, lastDay);
  const range = useMemo(() => periodRange(period, day), [period, day]);

  const goTo = (target: LocalDay) =>
    useChartSelection.setState({ day: target === today ? null : target });

  return {
    period,
    day,
    lastDay,
    range,
    goTo,
    step: (step: 1 | -1) => goTo(stepPeriod(period, day, step, lastDay)),
    setPeriod: (chosen: Period) => useChartSelection.setState({ period: chosen }),
  };
}

export type ChartRange = ReturnType<typeof useChartRange>;
