import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../services/services";
import { useToast } from "../services/useToast";
import { useDiaryEra } from "../store/OpenDiary";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";
import { TextField } from "../ui/TextField";
import { removeAllToasts } from "../ui/toast/toasts";
import { Warning } from "../ui/Warning";

export function DeleteAllSheet() {
  const { t } = useTranslation();
  const { removeExportedFiles, removeDamagedDiaries, reportError } = useServices();
  const { write } = useDiaryWrite();
  const { startNewEra } = useDiaryEra();
  const toast = useToast();
  const close = useCloseSheet();
  const [typed, setTyped] = useState("");
  const word = t("settings.deleteAllWord");
  const isConfirmed = bareLetters(typed) === bareLetters(word);

  function deleteAll() {
    write((diary) => diary.deleteAll(), {
      failure: "delete",
      onSaved() {
        // A pending Undo or Retry would bring an entry back.
        removeAllToasts();
        startNewEra();
        close();
        removeFiles();
      },
    });
  }

  function removeFiles() {
    try {
      removeDamagedDiaries();
      removeExportedFiles(Infinity);
      toast.show({ key: "delete all", message: t("settings.deletedAll") });
    } catch (error) {
      reportError(error);
      toast.showError({
        key: "delete all",
        message: t("settings.filesRemain"),
        retry: removeFiles,
      });
    }
  }

  return (
    <Sheet
      title={t("settings.deleteAll")}
      hasChanges={() => typed !== ""}
      blockedBecause={isConfirmed ? null : t("settings.deleteAllPrompt", { word })}
      confirm={{
        label: t("actions.delete"),
        variant: "danger",
        disabled: !isConfirmed,
        onPress: deleteAll,
      }}
    >
      <Warning message={t("settings.deleteAllWarning")} />
      <TextField
        label={t("settings.deleteAllPrompt", { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}

/** Without case or accents, so that "kaldır" is KALDIR and "loschen" is LÖSCHEN. */
function bareLetters(text: string): string {
  return text
    .trim()
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .toUpperCase();
}
