import { type Entry, entryKey } from "../diary/entry";
import { t } from "../i18n/t";
import { useToast } from "../services/useToast";
import { useDiaryWrite } from "../store/useDiaryWrite";

/** Deletes at once, with a toast whose Undo puts back the same entry. */
export function useDeleteEntry() {
  const write = useDiaryWrite();
  const toast = useToast();

  function putBack(entry: Entry) {
    write((diary) => diary.saveEntry(entry), { failure: "undo", retryFor: entry });
  }

  return function deleteEntry(entry: Entry, onDeleted?: () => void): void {
    write((diary) => diary.deleteEntry(entry), {
      failure: "delete",
      onSaved() {
        onDeleted?.();
        toast.show(entryKey(entry), t(`entry.deleted.${entry.kind}`), [
          { label: t("actions.undo"), run: () => putBack(entry) },
        ]);
      },
    });
  };
}
