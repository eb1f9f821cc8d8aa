import { useRef } from "react";

import { type Entry, entryKey, isVoid, type MarkType, newEntry } from "../diary/entry";
import { editEntry } from "../entry/editEntry";
import { t } from "../i18n/t";
import { presentMoment } from "../services/Present";
import { useServices } from "../services/services";
import { useToast } from "../services/useToast";
import { useDiaryWrite } from "../store/useDiaryWrite";

/** A second tap this soon is a tremor or a double tap, not a second trip. */
const SAME_TAP_MS = 1000;

/** The one tap: saves a void or a mark at the present moment, then confirms it. */
export function useLogNow(what: "void" | MarkType) {
  const { clock, newId, hapticTap } = useServices();
  const write = useDiaryWrite();
  const toast = useToast();
  const lastTapAt = useRef(-Infinity);

  function undo(entry: Entry) {
    write((diary) => diary.deleteEntry(entry), { failure: "undo", retryFor: entry });
  }

  function confirm(entry: Entry) {
    hapticTap();
    const undoIt = { label: t("actions.undo"), run: () => undo(entry) };
    const addDetails = { label: t("log.addDetails"), run: () => editEntry(entry) };
    toast.show(
      entryKey(entry),
      t(`log.logged.${what}`),
      isVoid(entry) ? [undoIt, addDetails] : [undoIt],
    );
  }

  return function logNow(): void {
    const moment = presentMoment(clock);
    // The distance either way, so that a clock set back does not swallow taps.
    if (Math.abs(moment.occurredAt - lastTapAt.current) < SAME_TAP_MS) return;
    lastTapAt.current = moment.occurredAt;

    const entry =
      what === "void"
        ? newEntry("void", newId(), moment)
        : { ...newEntry("mark", newId(), moment), type: what };
    write((diary) => diary.saveEntry(entry), {
      failure: isVoid(entry) ? "void" : "save",
      retryFor: entry,
      onSaved: () => confirm(entry),
    });
  };
}
