import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { type Entry, hasVolume, isDrink } from "../diary/entry";
import { noteFits, VOLUME_ML } from "../diary/limits";
import { t } from "../i18n/t";
import { useServices } from "../services/services";
import { useToast } from "../services/useToast";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { announce } from "../ui/announce";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/sheet/Sheet";
import { useSheet } from "../ui/sheet/sheets";

import { kindName } from "./describeEntry";
import { draftOf, finishDraft, timeError } from "./draft";
import { EntryFields } from "./EntryFields";
import { useAmount } from "./useAmount";
import { useDeleteEntry } from "./useDeleteEntry";

type Props = {
  entry: Entry;
  /** The entry is not in the diary until it is saved, so there is nothing to delete. */
  isNew?: boolean;
};

/** The sheet for any entry: a void's details, a drink or a leak, new or under edit. */
export function EntrySheet({ entry, isNew }: Props) {
  const { clock } = useServices();
  const write = useDiaryWrite();
  const toast = useToast();
  const deleteEntry = useDeleteEntry();
  const { close, whileOpen } = useSheet();
  const amount = useAmount(hasVolume(entry) ? entry.volumeMl : null, VOLUME_ML);
  const [draft, setDraft] = useState(() => draftOf(entry));

  const isInvalid = amount.isOutOfLimits || !noteFits(draft.note);
  const isBlankDrink = isDrink(entry) && amount.isBlank;

  function save() {
    // Checked now and not by disabling Save, since a time that was too far ahead may have come.
    const error = timeError(draft, clock);
    if (error) return toast.showError("future", error);

    write((diary) => diary.saveEntry(finishDraft(draft, amount.readMl(), clock)), {
      onSaved() {
        close();
        announce(t(`entry.saved.${entry.kind}`));
      },
    });
  }

  return (
    <Sheet
      title={kindName(entry)}
      tall={hasVolume(entry)}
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
      <EntryFields
        draft={draft}
        amountStore={amount.store}
        timeError={timeError(draft, clock)}
        onChange={setDraft}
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
