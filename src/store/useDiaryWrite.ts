import type { DiaryRepository } from "../db/repository";
import type { Settings } from "../diary/settings";
import { useLocale } from "../i18n/LocaleProvider";
import { useToast } from "../services/useToast";
import { dismissToast } from "../ui/toast/toasts";

import { announceAnyChange, announceEntryChange, type EntryChange } from "./diaryStore";
import { useDiaryStore } from "./OpenDiary";
import { useReportFailure } from "./repair/useReportFailure";
import { useGuardedRead } from "./useGuardedRead";

type Options = {
  /** Runs once the change is on disk. */
  onSaved?: () => void;
  /** What the user is told has failed. Null if the caller tells them itself. */
  failure?: "save" | "delete" | "restore" | null;
};

/** The ways to write. Each tells the readers or shows an error toast, and gives whether it saved. */
export function useDiaryWrite() {
  const { t } = useLocale();
  const store = useDiaryStore();
  const reportFailure = useReportFailure();
  const guarded = useGuardedRead();
  const toast = useToast();

  function attempt(
    change: (diary: DiaryRepository) => void,
    tellReaders: () => void,
    options: Options,
  ): boolean {
    const { onSaved, failure = "save" } = options;
    try {
      change(store.getState().diary);
    } catch (error) {
      reportFailure(error);
      if (failure) toast.showError({ key: "write", message: t(`errors.${failure}`) });
      return false;
    }
    dismissToast("write");
    guarded(tellReaders);
    onSaved?.();
    return true;
  }

  function write(change: (diary: DiaryRepository) => void, options: Options = {}): boolean {
    return attempt(change, () => announceAnyChange(store), options);
  }

  return {
    write,

    writeSettings(settings: Partial<Settings>, options?: Options): boolean {
      return write((diary) => diary.savePreferences({ settings }), options);
    },

    /** Adds, edits or deletes one entry, so that readers need read only its dates again. */
    writeEntry(change: EntryChange, options: Options = {}): boolean {
      const apply = (diary: DiaryRepository) =>
        change.after ? diary.saveEntry(change.after) : diary.deleteEntry(change.before);
      return attempt(apply, () => announceEntryChange(store, change), options);
    },
  };
}
