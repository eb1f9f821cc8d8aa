import { startTransition } from "react";

import { isVoid, type MarkType } from "../diary/entry";
import { editEntry } from "../entry/editEntry";
import { newLoggable } from "../entry/loggables";
import { useDeleteEntry } from "../entry/useDeleteEntry";
import { useEntryToast } from "../entry/useEntryToast";
import { useKeepUnsaved } from "../entry/useKeepUnsaved";
import { useLocale } from "../i18n/LocaleProvider";
import { presentMoment } from "../services/Present";
import { useServices } from "../services/services";
import { useDiaryWrite } from "../store/useDiaryWrite";

/** The one tap: saves a void or a mark at the present moment, then confirms it. */
export function useLogNow(what: "void" | MarkType) {
  const { t } = useLocale();
  const { clock, newId, hapticTap } = useServices();
  const { writeEntry } = useDiaryWrite();
  const toast = useEntryToast();
  const deleteEntry = useDeleteEntry();
  const keepUnsaved = useKeepUnsaved();

  function logNow() {
    const entry = newLoggable(what, newId(), presentMoment(clock));
    const isSaved = writeEntry({ after: entry }, { failure: null });
    if (!isSaved) return keepUnsaved(entry);

    const undo = { label: t("actions.undo"), run: () => deleteEntry(entry) };
    const addDetails = { label: t("log.addDetails"), run: () => editEntry(entry) };
    hapticTap();
    toast.show(entry, t(`log.logged.${what}`), isVoid(entry) ? [undo, addDetails] : [undo]);
  }

  // The lists' state waits for a transition and the toasts' store does not, so the toast is drawn first.
  return () => startTransition(logNow);
}
