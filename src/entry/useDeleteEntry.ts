import type { Entry } from "../diary/entry";
import { useLocale } from "../i18n/LocaleProvider";
import { useDiaryWrite } from "../store/useDiaryWrite";

import { loggableOf } from "./loggables";
import { useEntryToast } from "./useEntryToast";

/** Deletes at once, with a toast whose Undo puts back the same entry. Gives whether it did. */
export function useDeleteEntry() {
  const { t } = useLocale();
  const { writeEntry } = useDiaryWrite();
  const toast = useEntryToast();

  function putBack(entry: Entry): void {
    const isBack = writeEntry({ after: entry }, { failure: null });
    if (isBack) return toast.show(entry, t(`entry.restored.${loggableOf(entry)}`));

    // Dismiss lies beside Retry, and a slip must not lose the entry.
    toast.showError(entry, {
      message: t("errors.undo"),
      retry: () => putBack(entry),
      onDismiss: () => offerUndo(entry),
    });
  }

  function offerUndo(entry: Entry): void {
    const undo = { label: t("actions.undo"), run: () => putBack(entry) };
    toast.show(entry, t(`entry.deleted.${loggableOf(entry)}`), [undo]);
  }

  return function deleteEntry(entry: Entry): boolean {
    return writeEntry(
      { before: entry, after: null },
      { failure: "delete", onSaved: () => offerUndo(entry) },
    );
  };
}
