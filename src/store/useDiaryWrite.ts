import type { DiaryRepository } from "../db/repository";
import { type Entry, entryKey } from "../diary/entry";
import { t } from "../i18n/t";
import { useServices } from "../services/services";
import { useToast } from "../services/useToast";
import { dismissToast } from "../ui/toast/toasts";

import { useDiaryStore } from "./OpenDiary";

type Options = {
  /** Runs once the change is on disk. */
  onSaved?: () => void;
  /** What the user is told has failed. */
  failure?: "save" | "void" | "delete" | "undo" | "restore";
  /** Offers Retry, for a change to an entry that no open sheet holds and that would be lost. */
  retryFor?: Entry;
};

/** Writes to the diary and tells the readers, or shows an error toast if the write fails. */
export function useDiaryWrite() {
  const store = useDiaryStore();
  const { reportError } = useServices();
  const toast = useToast();

  return function write(change: (diary: DiaryRepository) => void, options: Options = {}): void {
    const { onSaved, failure = "save", retryFor } = options;
    const errorKey = retryFor ? `${failure} failed for ${entryKey(retryFor)}` : `${failure} failed`;
    try {
      change(store.getState().diary);
    } catch (error) {
      reportError(error);
      toast.showError(errorKey, t(`errors.${failure}`), retryFor && (() => write(change, options)));
      return;
    }
    dismissToast(errorKey);
    store.setState(({ revision }) => ({ revision: revision + 1 }));
    onSaved?.();
  };
}
