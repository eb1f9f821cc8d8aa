import type { LocalDay } from "../diary/localTime";
import { lastReachableDay } from "../diary/ranges";
import { usePresent } from "../services/Present";
import { usePicker } from "../services/usePicker";

import { useDiary } from "./OpenDiary";
import { useGuardedRead } from "./useGuardedRead";

/** A date picker that goes as far forward as the diary does. */
export function useDayPicker() {
  const { today } = usePresent();
  const diary = useDiary();
  const { pickDay } = usePicker();
  const guarded = useGuardedRead();

  return (request: { title: string; day: LocalDay; onPick: (day: LocalDay) => void }) =>
    guarded(() => pickDay({ ...request, lastDay: lastReachableDay(today, diary.lastDay()) }));
}
