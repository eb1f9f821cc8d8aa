import { useTranslation } from "react-i18next";

import type { Entry } from "../diary/entry";
import { useDiaryWrite } from "../store/useDiaryWrite";

import { loggableOf } from "./loggables";
import { useEntryToast } from "./useEntryToast";

/** Deletes at once, with a toast whose Undo puts back the same entry. Gives whether it did. */
export function useDeleteEntry() {
  const { t } = useTranslation();
  const write = useDiaryWrite();
  const toast = useEntryToast();

  function putBack(entry: Entry) {
    const isBack = write((diary) => diary.saveEntry(entry), { failure: null, adds: entry });
    if (isBack) toast.show(entry, t(`entry.restored.${loggableOf(entry)}`));
    else toast.showError(entry, t("errors.undo"), () => putBack(entry));
  }

  return function deleteEntry(entry: Entry): boolean {
    const undo = { label: t("actions.undo"), run: () => putBack(entry) };
    return write((diary) => diary.deleteEntry(entry), {
      failure: "delete",
      onSaved: () => toast.show(entry, t(`entry.deleted.${loggableOf(entry)}`), [undo]),
    });
  };
}
