import { useState } from "react";

import { t } from "../i18n/t";
import { useServices } from "../services/services";
import { useDiaryWrite } from "../services/useDiaryWrite";
import { useToast } from "../services/useToast";
import { Sheet } from "../ui/Sheet";
import { useSheet } from "../ui/sheets";
import { TextField } from "../ui/TextField";
import { dismissAllToasts } from "../ui/toasts";
import { Warning } from "../ui/Warning";

export function DeleteAllSheet() {
  const { removeExportedFiles } = useServices();
  const write = useDiaryWrite();
  const toast = useToast();
  const { close } = useSheet();
  const [typed, setTyped] = useState("");
  const word = t("settings.deleteAllWord");
  const isConfirmed = typed.trim().toUpperCase() === word;

  function deleteAll() {
    write((diary) => diary.deleteAll(), {
      errorMessage: t("errors.delete"),
      onSaved() {
        // A pending Undo or Retry would bring an entry back.
        dismissAllToasts();
        close();
        removeFiles();
      },
    });
  }

  function removeFiles() {
    try {
      removeExportedFiles(Infinity);
      toast.show(t("settings.deletedAll"));
    } catch {
      toast.showError(t("settings.filesRemain"), removeFiles);
    }
  }

  return (
    <Sheet
      title={t("settings.deleteAll")}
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
