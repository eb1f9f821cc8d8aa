import type { Entry } from "../diary/entry";
import { t } from "../i18n/t";
import { useDiaryWrite } from "../services/useDiaryWrite";
import { useToast } from "../services/useToast";

/** Deletes at once, with a toast whose Undo puts back the same entry. */
export function useDeleteEntry() {
  const write = useDiaryWrite();
  const toast = useToast();

  function putBack(entry: Entry) {
    write((diary) => diary.saveEntry(entry), { errorMessage: t("errors.undo"), canRetry: true });
  }

  return function deleteEntry(entry: Entry, onDeleted?: () => void): void {
    write((diary) => diary.deleteEntry(entry), {
      errorMessage: t("errors.delete"),
      onSaved() {
        onDeleted?.();
        toast.show(t(`entry.deleted.${entry.kind}`), [
          { label: t("actions.undo"), run: () => putBack(entry) },
        ]);
      },
    });
  };
}
