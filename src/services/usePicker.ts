import { dayOf, type LocalDay, localTimeAt, minuteOf } from "../diary/localTime";
import { t } from "../i18n/t";

import { usePresent } from "./Present";
import { useServices } from "./services";
import { useToast } from "./useToast";

const NOON = 12 * 60;

type DayRequest = { title: string; day: LocalDay; lastDay: LocalDay; onPick(day: LocalDay): void };
type MinuteRequest = { title: string; minute: number; onPick(minute: number): void };

/** The phone's date and time pickers, in the diary's own terms. */
export function usePicker() {
  const { pickDateTime } = useServices();
  const { today } = usePresent();
  const toast = useToast();
  const onError = () => toast.showError("picker", t("errors.picker"));

  return {
    pickDay({ title, day, lastDay, onPick }: DayRequest): void {
      const value = localTimeAt(Math.min(day, lastDay), NOON);
      pickDateTime({
        mode: "date",
        title,
        value,
        lastDay,
        onError,
        onPick: (time) => onPick(dayOf(time)),
      });
    },

    pickMinute({ title, minute, onPick }: MinuteRequest): void {
      const value = localTimeAt(today, minute);
      pickDateTime({
        mode: "time",
        title,
        value,
        onError,
        onPick: (time) => onPick(minuteOf(time)),
      });
    },
  };
}
