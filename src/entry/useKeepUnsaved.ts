import { createStore } from "zustand";

import { type Entry, isVoid } from "../diary/entry";
import { localTimeOf } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { useToast } from "../services/useToast";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { hasToast } from "../ui/toast/toasts";

export const UNSAVED_TOAST = "unsaved";

/** More would make the toast tall enough to cover Void. */
const TIMES_LISTED = 3;

/** The one-tap entries that could not be saved, for as long as their toast shows. */
const unsaved = createStore<Entry[]>(() => []);

/** Keeps an entry whose write has failed in the one toast whose Retry saves them all. */
export function useKeepUnsaved() {
  const { t, formatTime } = useLocale();
  const { writeEntry } = useDiaryWrite();
  const toast = useToast();
  const { clockStyle } = usePresent();

  function describe(entries: Entry[]) {
    const times = entries.map((entry) => formatTime(localTimeOf(entry), clockStyle));
    const detail =
      times.length > TIMES_LISTED
        ? t("dates.range", { from: times[0], to: times.at(-1) })
        : times.join(", ");
    return { key: UNSAVED_TOAST, detail };
  }

  function offer(entries: Entry[]) {
    unsaved.setState(entries, true);
    const message = t(entries.every(isVoid) ? "errors.voids" : "errors.entries", {
      count: entries.length,
    });
    toast.showError({
      ...describe(entries),
      message,
      retry: () => retry(entries),
      onDismiss: () => discard(entries),
    });
  }

  /** Dismiss lies beside Retry, and a slip must not lose the entries. */
  function discard(entries: Entry[]) {
    const undo = { label: t("actions.undo"), run: () => offer(entries) };
    unsaved.setState([], true);
    toast.show({ ...describe(entries), message: t("log.discarded"), actions: [undo] });
  }

  function retry(entries: Entry[]): void {
    const save = (entry: Entry) => writeEntry({ after: entry }, { failure: null });
    const failed = entries.filter((entry) => !save(entry));
    if (failed.length > 0) return offer(failed);

    unsaved.setState([], true);
    toast.show({
      ...describe(entries),
      message: t("log.savedAfterAll", { count: entries.length }),
    });
  }

  return (entry: Entry) =>
    offer(hasToast(UNSAVED_TOAST) ? [...unsaved.getState(), entry] : [entry]);
}
