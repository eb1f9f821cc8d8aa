import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { AmountInput } from "./AmountInput";
import { type Draft, draftOf, finishDraft, isMovedIntoFuture } from "./draft";
import { DrinkTypeGrid } from "./DrinkTypeGrid";
import { SymptomFields } from "./SymptomFields";
import { useAmount } from "./useAmount";
import { useDeleteEntry } from "./useDeleteEntry";
import { WhenFields } from "./WhenFields";
import type { Entry } from "../diary/entry";
import { MAX_FUTURE_MIN, MAX_NOTE_LENGTH, noteFits, VOLUME_ML } from "../diary/limits";
import { t } from "../i18n/t";
import { useServices } from "../services/services";
import { useDiaryWrite } from "../services/useDiaryWrite";
import { announce } from "../ui/announce";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/Sheet";
import { useSheet } from "../ui/sheets";
import { TextField } from "../ui/TextField";

type Props = {
  entry: Entry;
  /** The entry is not in the diary until it is saved, so there is nothing to delete. */
  isNew?: boolean;
};

/** The sheet for any entry: a void's details, a drink or a leak, new or under edit. */
export function EntrySheet({ entry, isNew }: Props) {
  const { clock } = useServices();
  const write = useDiaryWrite();
  const deleteEntry = useDeleteEntry();
  const { close, whileOpen } = useSheet();
  const amount = useAmount(entry.kind === "leak" ? null : entry.volumeMl, VOLUME_ML);
  const [draft, setDraft] = useState(() => draftOf(entry));
  const change = (changes: Partial<Draft>) => setDraft((current) => ({ ...current, ...changes }));
  const changeEntry = (changed: Entry) => change({ entry: changed });

  const isInFuture = isMovedIntoFuture(draft, clock);
  const isNoteTooLong = !noteFits(draft.note);
  const isInvalid = amount.isOutOfLimits || isInFuture || isNoteTooLong;
  const isBlankDrink = entry.kind === "intake" && amount.isBlank;

  function save() {
    write((diary) => diary.saveEntry(finishDraft(draft, amount.readMl(), clock)), {
      onSaved() {
        close();
        announce(t(`entry.saved.${entry.kind}`));
      },
    });
  }

  return (
    <Sheet
      title={t(`entry.kinds.${entry.kind}`)}
      tall={entry.kind !== "leak"}
      confirm={{ label: t("actions.save"), disabled: isInvalid || isBlankDrink, onPress: save }}
      alternative={
        isBlankDrink
          ? {
              label: t("entry.saveWithoutAmount"),
              variant: "sage",
              disabled: isInvalid,
              onPress: save,
            }
          : null
      }
    >
      {draft.entry.kind === "intake" && (
        <DrinkTypeGrid entry={draft.entry} onChange={changeEntry} />
      )}
      {entry.kind !== "leak" && <AmountInput amount={amount} presetKind={entry.kind} />}
      {draft.entry.kind !== "intake" && (
        <SymptomFields entry={draft.entry} onChange={changeEntry} />
      )}

      <WhenFields time={draft.time} onChange={(time) => change({ time })} />
      {isInFuture && <ErrorText message={t("entry.future", { minutes: MAX_FUTURE_MIN })} />}

      <TextField
        label={t("entry.note")}
        multiline
        value={draft.note}
        onChangeText={(note) => change({ note })}
        error={isNoteTooLong ? t("entry.noteTooLong", { max: MAX_NOTE_LENGTH }) : null}
      />

      {!isNew && (
        <Button
          label={t("actions.delete")}
          icon={Trash}
          variant="dangerQuiet"
          onPress={whileOpen(() => deleteEntry(entry, close))}
        />
      )}
    </Sheet>
  );
}
