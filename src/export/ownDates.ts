import { createStore, useStore } from "zustand";
import { shallow } from "zustand/shallow";

import type { LocalDay } from "../diary/localTime";
import type { DayRange } from "../diary/ranges";
import { usePresent } from "../services/Present";
import { useDiaryEra } from "../store/OpenDiary";

type Kept = { range: DayRange | null; fromChart: DayRange | null; today: LocalDay; era: number };

/** Outlives the Export screen, but not the app. */
export const ownDatesStore = createStore<Kept | null>(() => null);

/**
 * Custom dates survive a look at another screen. They give way when Chart hands over another range
 * than before, and go at midnight and with Delete all.
 */
export function useOwnDates(fromChart: DayRange | null) {
  const { today } = usePresent();
  const { era } = useDiaryEra();
  const kept = useStore(ownDatesStore);
  const stillHold =
    kept?.today === today && kept.era === era && (!fromChart || shallow(fromChart, kept.fromChart));

  return {
    ownDates: stillHold ? kept.range : null,
    keepOwnDates: (range: DayRange | null) =>
      ownDatesStore.setState({ range, fromChart, today, era }),
  };
}
