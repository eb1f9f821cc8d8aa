import type { LocalDay } from "../diary/localTime";
import { lastReachableDay } from "../diary/ranges";
import { usePresent } from "../services/Present";
import { usePicker } from "../services/usePicker";

import { useDiary } from "./OpenDiary";
import { useReportFailure } from "./repair/useReportFailure";

/** A date picker that goes as far forward as the diary does. */
export function useDayPicker() {
  const { today } = usePresent();
  const diary = useDiary();
  const { pickDay } = usePicker();
  const reportFailure = useReportFailure();

  return (request: { title: string; day: LocalDay; onPick: (day: LocalDay) => void }) => {
    try {
      pickDay({ ...request, lastDay: lastReachableDay(today, diary.lastDay()) });
    } catch (error) {
      reportFailure(error);
    }
  };
}
