import UserRound from "lucide-react-native/icons/user-round";

import { useLocale } from "../i18n/LocaleProvider";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { useSettings } from "../store/usePreferences";
import { ActionRow } from "../ui/ActionRow";
import { Card } from "../ui/Card";
import { LanguageRow } from "../ui/LanguageRow";
import { openSheet } from "../ui/sheet/sheets";

import { NameSheet } from "./NameSheet";

/** What the image and the PDF carry besides the diary. */
export function PageSettings() {
  const { t } = useLocale();
  const { patientName, pageLanguage } = useSettings();
  const { writeSettings } = useDiaryWrite();

  return (
    <Card>
      <ActionRow
        title={t("export.name")}
        hint={patientName ?? t("export.noName")}
        icon={UserRound}
        hue="sage"
        onPress={() => openSheet(<NameSheet name={patientName} />)}
      />
      <LanguageRow
        title={t("language.ofPages")}
        following={t("language.ofApp")}
        value={pageLanguage}
        onChoose={(chosen) => writeSettings({ pageLanguage: chosen })}
      />
    </Card>
  );
}
