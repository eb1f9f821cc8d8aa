import Trash from "lucide-react-native/icons/trash";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import { type Entry, hasVolume, isDrink } from "../diary/entry";
import { MAX_FUTURE_MIN, MAX_NOTE_LENGTH, noteFits, VOLUME_ML } from "../diary/limits";
import { type LocalTime, localTimeOf } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent, usePresentMinute } from "../services/Present";
import { useServices } from "../services/services";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { Button } from "../ui/Button";
import { DrawnNext } from "../ui/DrawnNext";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";
import { TextField } from "../ui/TextField";

import { isBlank } from "./amount";
import { dayAndTime, kindName } from "./describeEntry";
import { type Draft, draftOf, finishDraft, isInTheFuture, isUnchanged } from "./draft";
import { KindFields } from "./KindFields";
import { loggableOf } from "./loggables";
import { useAmount } from "./useAmount";
import { useDeleteEntry } from "./useDeleteEntry";
import { useEntryToast } from "./useEntryToast";
import { WhenFields } from "./WhenFields";

type Props = {
  entry: Entry;
  /** A new or a forgotten entry is not in the diary until it is saved. */
  purpose: "new" | "forgotten" | "edit";
  /** The time to start from, if not the entry's own. */
  time?: LocalTime;
  onSaved?: (entry: Entry) => void;
};

/** The sheet for an entry of any kind. */
export function EntrySheet({ entry, purpose, time = localTimeOf(entry), onSaved }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { clock } = useServices();
  const present = usePresent();
  const now = usePresentMinute();
  const { writeEntry } = useDiaryWrite();
  const toast = useEntryToast();
  const deleteEntry = useDeleteEntry();
  const close = useCloseSheet();
  const amount = useAmount(hasVolume(entry) ? entry.volumeMl : null, VOLUME_ML);
  const [untouched] = useState(() => draftOf(entry, purpose === "new" ? null : time));
  const [draft, setDraft] = useState(untouched);

  const shownTime = draft.time ?? localTimeOf(now);
  const timeError = isInTheFuture(draft, now, clock.zone)
    ? t("entry.future", { count: MAX_FUTURE_MIN })
    : null;
  const noteError = noteFits(draft.note) ? null : t("field.tooLong", { count: MAX_NOTE_LENGTH });
  const error = amount.error ?? timeError ?? noteError;
  const isBlankDrink = useStore(amount.store, (shown) => isDrink(entry) && isBlank(shown));
  const blockedBecause = error ?? (isBlankDrink ? t("amount.blank") : null);

  const change = (changes: Partial<Draft>) => setDraft((current) => ({ ...current, ...changes }));
  const changeEntry = useCallback(
    (changed: Entry) => setDraft((current) => ({ ...current, entry: changed })),
    [],
  );

  function save() {
    const finished = finishDraft(draft, amount.readMl(), clock);
    const before = purpose === "edit" ? entry : undefined;
    const needsWrite = !before || !isUnchanged(before, finished);
    if (needsWrite && !writeEntry({ before, after: finished })) return;
    close();
    toast.show(finished, t(`entry.saved.${loggableOf(finished)}`));
    onSaved?.(finished);
  }

  function remove() {
    if (deleteEntry(entry)) close();
  }

  const when = (
    <WhenFields
      time={shownTime}
      error={timeError}
      onChange={(picked) => change({ time: picked })}
    />
  );

  const lastFields = (
    <>
      {purpose !== "forgotten" && when}
      <TextField
        label={t("entry.note")}
        multiline
        value={draft.note}
        onChangeText={(note) => change({ note })}
        error={noteError}
      />
      {purpose === "edit" && (
        <Button label={t("actions.delete")} icon={Trash} variant="dangerQuiet" onPress={remove} />
      )}
    </>
  );

  return (
    <Sheet
      title={kindName(locale, draft.entry)}
      subtitle={dayAndTime(locale, shownTime, present)}
      showsEnd={timeError !== null && purpose !== "forgotten"}
      tall={hasVolume(entry)}
      hasChanges={() => draft !== untouched || amount.isTouched()}
      confirm={{ label: t("actions.save"), disabled: blockedBecause !== null, onPress: save }}
      blockedBecause={blockedBecause}
    >
      {purpose === "forgotten" && when}
      <KindFields
        entry={draft.entry}
        amountStore={amount.store}
        offersUsual={purpose !== "edit"}
        onChange={changeEntry}
      />
      {isDrink(entry) && (
        <Button
          label={t("entry.saveWithoutAmount")}
          variant="sage"
          disabled={!isBlankDrink || error !== null}
          onPress={save}
        />
      )}
      {hasVolume(entry) ? <DrawnNext>{lastFields}</DrawnNext> : lastFields}
    </Sheet>
  );
}
