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

  function putBack(entry: Entry) {
    const isBack = writeEntry({ after: entry }, { failure: null });
    if (isBack) toast.show(entry, t(`entry.restored.${loggableOf(entry)}`));
    else toast.showError(entry, t("errors.undo"), () => putBack(entry));
  }

  return function deleteEntry(entry: Entry): boolean {
    const undo = { label: t("actions.undo"), run: () => putBack(entry) };
    return writeEntry(
      { before: entry, after: null },
      {
        failure: "delete",
        onSaved: () => toast.show(entry, t(`entry.deleted.${loggableOf(entry)}`), [undo]),
      },
    );
  };
}
