import { useTranslation } from "react-i18next";

import type { DiaryRepository } from "../db/repository";
import type { Entry } from "../diary/entry";
import { useToast } from "../services/useToast";
import { dismissToast } from "../ui/toast/toasts";

import { useDiaryStore } from "./OpenDiary";
import { useReportFailure } from "./repair/useReportFailure";

type Options = {
  /** Runs once the change is on disk. */
  onSaved?: () => void;
  /** What the user is told has failed. Null if the caller tells them itself. */
  failure?: "save" | "delete" | "restore" | null;
  /** The entry that the change brings into the diary. */
  adds?: Entry;
};

/** Writes to the diary and tells the readers, or shows an error toast. Gives whether it saved. */
export function useDiaryWrite() {
  const { t } = useTranslation();
  const store = useDiaryStore();
  const reportFailure = useReportFailure();
  const toast = useToast();

  return function write(change: (diary: DiaryRepository) => void, options: Options = {}): boolean {
    const { onSaved, failure = "save", adds } = options;
    const { diary, revision, lastAdded } = store.getState();
    try {
      change(diary);
    } catch (error) {
      reportFailure(error);
      if (failure) toast.showError({ key: "write", message: t(`errors.${failure}`) });
      return false;
    }
    dismissToast("write");
    // A copy, so that an entry put back twice is news both times.
    store.setState({ revision: revision + 1, lastAdded: adds ? { ...adds } : lastAdded });
    onSaved?.();
    return true;
  };
}
