import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isValidNight, type NightWindow } from "../diary/night";
import { MinuteField } from "../entry/PickerFields";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";
import { Wrap } from "../ui/Wrap";

export function NightSheet({ night }: { night: NightWindow }) {
  const { t } = useTranslation();
  const { writeSettings } = useDiaryWrite();
  const close = useCloseSheet();
  const [nightStartMin, setStart] = useState(night.nightStartMin);
  const [nightEndMin, setEnd] = useState(night.nightEndMin);
  const settings = { nightStartMin, nightEndMin };
  const error = isValidNight(settings) ? null : t("settings.nightInvalid");

  const save = () => writeSettings(settings, { onSaved: close });

  return (
    <Sheet
      title={t("settings.night")}
      confirm={{ label: t("actions.save"), disabled: error !== null, onPress: save }}
      blockedBecause={error}
      hasChanges={() => nightStartMin !== night.nightStartMin || nightEndMin !== night.nightEndMin}
    >
      <Text color="textSoft" centered>
        {t("settings.nightHint")}
      </Text>
      <Wrap>
        <MinuteField label={t("settings.nightStart")} value={nightStartMin} onChange={setStart} />
        <MinuteField label={t("settings.nightEnd")} value={nightEndMin} onChange={setEnd} />
      </Wrap>
      {error && <ErrorText message={error} />}
    </Sheet>
  );
}
