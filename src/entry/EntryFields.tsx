import { memo } from "react";

import { hasSymptoms, hasVolume, isDrink, isMark, MARK_TYPES } from "../diary/entry";
import { MAX_NOTE_LENGTH, noteFits } from "../diary/limits";
import { t } from "../i18n/t";
import { ErrorText } from "../ui/ErrorText";
import { Segmented } from "../ui/Segmented";
import { TextField } from "../ui/TextField";

import { AmountInput } from "./AmountInput";
import type { Draft } from "./draft";
import { DrinkTypeGrid } from "./DrinkTypeGrid";
import { SymptomFields } from "./SymptomFields";
import type { AmountStore } from "./useAmount";
import { WhenFields } from "./WhenFields";

type Props = {
  draft: Draft;
  amountStore: AmountStore;
  timeError: string | null;
  onChange: (edit: (draft: Draft) => Draft) => void;
};

/** The fields that an entry of the draft's kind has. */
export const EntryFields = memo(function EntryFields({
  draft,
  amountStore,
  timeError,
  onChange,
}: Props) {
  const { entry } = draft;
  const change = (changes: Partial<Draft>) => onChange((current) => ({ ...current, ...changes }));
  const changeEntry = (changed: Draft["entry"]) => change({ entry: changed });

  return (
    <>
      {isDrink(entry) && <DrinkTypeGrid entry={entry} onChange={changeEntry} />}
      {isMark(entry) && (
        <Segmented
          label={t("entry.markType")}
          options={MARK_TYPES.map((value) => ({ value, text: t(`entry.kinds.${value}`) }))}
          value={entry.type}
          onSelect={(type) => changeEntry({ ...entry, type })}
        />
      )}
      {hasVolume(entry) && <AmountInput store={amountStore} presetKind={entry.kind} />}
      {hasSymptoms(entry) && <SymptomFields entry={entry} onChange={changeEntry} />}

      <WhenFields time={draft.time} onChange={(time) => change({ time })} />
      {timeError && <ErrorText message={timeError} />}

      <TextField
        label={t("entry.note")}
        multiline
        value={draft.note}
        onChangeText={(note) => change({ note })}
        error={noteFits(draft.note) ? null : t("field.tooLong", { max: MAX_NOTE_LENGTH })}
      />
    </>
  );
});
