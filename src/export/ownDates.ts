import { createStore, useStore } from "zustand";

import type { LocalDay } from "../diary/localTime";
import type { DayRange } from "../diary/ranges";
import { usePresent } from "../services/Present";
import { useDiaryEra } from "../store/OpenDiary";

type Kept = { range: DayRange | null; today: LocalDay; era: number };

/** Outlives the Export screen, but not the app. */
export const ownDatesStore = createStore<Kept | null>(() => null);

/** Custom dates survive a look at another screen. They go at midnight, and with Delete all. */
export function useOwnDates() {
  const { today } = usePresent();
  const { era } = useDiaryEra();
  const kept = useStore(ownDatesStore);

  return {
    ownDates: kept?.today === today && kept.era === era ? kept.range : null,
    keepOwnDates: (range: DayRange | null) => ownDatesStore.setState({ range, today, era }),
  };
}
