import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_NAME_LENGTH, nameFits, tidyText } from "../diary/limits";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

export function NameSheet({ name }: { name: string | null }) {
  const { t } = useTranslation();
  const { writeSettings } = useDiaryWrite();
  const close = useCloseSheet();
  const [typed, setTyped] = useState(name ?? "");
  const error = nameFits(typed) ? null : t("field.tooLong", { count: MAX_NAME_LENGTH });

  function save() {
    const patientName = tidyText(typed.replace(/\s+/g, " "));
    writeSettings({ patientName }, { onSaved: close });
  }

  return (
    <Sheet
      title={t("pdf.name")}
      confirm={{ label: t("actions.save"), disabled: error !== null, onPress: save }}
      blockedBecause={error}
      hasChanges={() => typed !== (name ?? "")}
    >
      <Text color="textSoft" centered>
        {t("export.nameHint")}
      </Text>
      <TextField
        label={t("export.nameField")}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        error={error}
      />
    </Sheet>
  );
}
