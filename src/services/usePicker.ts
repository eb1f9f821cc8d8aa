import { dayOf, type LocalDay, localTimeAt, minuteOf, NOON_MIN } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { dismissToast } from "../ui/toast/toasts";

import { usePresent } from "./Present";
import { type DateTimeRequest, useServices } from "./services";
import { useToast } from "./useToast";

type DayRequest = { title: string; day: LocalDay; lastDay: LocalDay; onPick(day: LocalDay): void };
type MinuteRequest = { title: string; minute: number; onPick(minute: number): void };

/** The phone's date and time pickers, in the diary's own terms. */
export function usePicker() {
  const { t } = useLocale();
  const services = useServices();
  const { today } = usePresent();
  const toast = useToast();
  function onError(error: unknown) {
    services.reportError(error);
    toast.showError({ key: "picker", message: t("errors.picker") });
  }

  function pickDateTime(request: Omit<DateTimeRequest, "onError">) {
    dismissToast("picker");
    services.pickDateTime({ ...request, onError });
  }

  return {
    pickDay({ title, day, lastDay, onPick }: DayRequest): void {
      const value = localTimeAt(Math.min(day, lastDay), NOON_MIN);
      pickDateTime({
        mode: "date",
        title,
        value,
        lastDay,
        onPick: (time) => onPick(dayOf(time)),
      });
    },

    pickMinute({ title, minute, onPick }: MinuteRequest): void {
      const value = localTimeAt(today, minute);
      pickDateTime({
        mode: "time",
        title,
        value,
        onPick: (time) => onPick(minuteOf(time)),
      });
    },
  };
}
