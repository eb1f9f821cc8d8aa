import { type Entry, entryKey } from "../diary/entry";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { Failure, useToast } from "../services/useToast";
import { useDiaryStore } from "../store/OpenDiary";
import type { ToastContent } from "../ui/toast/toasts";

import { identifyEntry } from "./describeEntry";

/** Shows a toast that names its entry, in place of any earlier one about that entry. */
export function useEntryToast() {
  const locale = useLocale();
  const store = useDiaryStore();
  const present = usePresent();
  const toast = useToast();

  const about = (entry: Entry) => ({
    key: entryKey(entry),
    detail: identifyEntry(locale, entry, store.getState().settings.volumeUnit, present),
  });

  return {
    show(entry: Entry, message: string, actions?: ToastContent["actions"]): void {
      toast.show({ ...about(entry), message, actions });
    },
    showError(entry: Entry, failure: Omit<Failure, "key" | "detail">): void {
      toast.showError({ ...about(entry), ...failure });
    },
  };
}
