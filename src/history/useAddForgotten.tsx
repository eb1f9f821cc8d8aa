import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { Entry, Moment } from "../diary/entry";
import {
  HOUR_MS,
  type LocalDay,
  localMinuteOf,
  type LocalTime,
  localTimeAt,
  localTimeOf,
} from "../diary/localTime";
import { EntrySheet } from "../entry/EntrySheet";
import { KindButton } from "../entry/KindButton";
import { type Loggable, LOGGABLES, newLoggable } from "../entry/loggables";
import { useLocale } from "../i18n/LocaleProvider";
import { presentMoment, usePresent } from "../services/Present";
import { useServices } from "../services/services";
import { Sheet } from "../ui/sheet/Sheet";
import { openSheet, useCloseSheet } from "../ui/sheet/sheets";

const LONGEST_PAUSE_IN_A_ROW_MS = HOUR_MS;

/** Asks what was forgotten, and opens its sheet on a date: the one given, or else today. */
export function useAddForgotten(day: LocalDay | undefined) {
  const { clock, newId } = useServices();
  const { today } = usePresent();
  const startDay = day ?? today;
  // Each of several in a row starts from the one before, until History is left or moves on.
  const last = useRef<{ startDay: LocalDay; saved: Entry }>(undefined);
  useFocusEffect(useCallback(() => void (last.current = undefined), []));

  function startTime(now: Moment): LocalTime {
    const before = last.current?.startDay === startDay ? last.current.saved : null;
    return before && now.occurredAt - before.updatedAt < LONGEST_PAUSE_IN_A_ROW_MS
      ? localTimeOf(before)
      : localTimeAt(startDay, localMinuteOf(now));
  }

  function add(what: Loggable) {
    const now = presentMoment(clock);
    openSheet(
      <EntrySheet
        purpose="forgotten"
        entry={newLoggable(what, newId(), now)}
        time={startTime(now)}
        onSaved={(saved) => (last.current = { startDay, saved })}
      />,
    );
  }

  return () => openSheet(<ForgottenKindSheet onChoose={add} />);
}

function ForgottenKindSheet({ onChoose }: { onChoose: (what: Loggable) => void }) {
  const { t } = useLocale();
  const close = useCloseSheet();

  function choose(what: Loggable) {
    close();
    onChoose(what);
  }

  return (
    <Sheet title={t("history.add")}>
      {LOGGABLES.map((what) => (
        <KindButton key={what} what={what} onPress={() => choose(what)} />
      ))}
    </Sheet>
  );
}
