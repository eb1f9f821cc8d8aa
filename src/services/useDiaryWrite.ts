import type { DiaryRepository } from "../db/repository";
import { t } from "../i18n/t";
import { withdrawToast } from "../ui/toasts";

import { useDiaryStore } from "./OpenDiary";
import { useToast } from "./useToast";

type Options = {
  /** Runs once the change is on disk. */
  onSaved?: () => void;
  errorMessage?: string;
  /** Offers Retry, for a change that no open sheet holds and that would otherwise be lost. */
  canRetry?: boolean;
};

/** Writes to the diary and tells the readers, or shows an error toast if the write fails. */
export function useDiaryWrite() {
  const store = useDiaryStore();
  const toast = useToast();

  return function write(change: (diary: DiaryRepository) => void, options: Options = {}): void {
    const { onSaved, errorMessage = t("errors.save"), canRetry } = options;
    const { diary } = store.getState();
    try {
      change(diary);
    } catch {
      toast.showError(errorMessage, canRetry ? () => write(change, options) : undefined);
      return;
    }
    withdrawToast(errorMessage);
    store.setState({ diary });
    onSaved?.();
  };
}
