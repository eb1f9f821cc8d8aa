import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Moon from "lucide-react-native/icons/moon";
import Trash from "lucide-react-native/icons/trash";

import { RestoreRow } from "../backup/RestoreRow";
import { SaveBackupRow } from "../backup/SaveBackupRow";
import { PRESET_KINDS } from "../diary/presets";
import { UnitChoice } from "../entry/UnitChoice";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { useSettings } from "../store/usePreferences";
import { ActionRow } from "../ui/ActionRow";
import { Card } from "../ui/Card";
import { LanguageRow } from "../ui/LanguageRow";
import { Screen, ScreenBody } from "../ui/Screen";
import { Section } from "../ui/Section";
import { openSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";

import { About } from "./About";
import { DeleteAllSheet } from "./DeleteAllSheet";
import { NightSheet } from "./NightSheet";
import { PresetSection } from "./PresetSection";
import { dismissPresetUndos } from "./usePresetEdits";

export function SettingsScreen() {
  const { t, formatNight } = useLocale();
  const settings = useSettings();
  const { writeSettings } = useDiaryWrite();
  const night = formatNight(settings, usePresent().clockStyle);

  return (
    <Screen title={t("tabs.settings")}>
      <ScreenBody>
        <Card>
          <ActionRow
            title={t("help.title")}
            hint={t("help.hint")}
            icon={BookOpen}
            hue="sage"
            onPress={() => router.navigate("/help")}
          />
          <LanguageRow
            title={t("language.title")}
            following={t("language.ofPhone")}
            value={settings.language}
            onChoose={(language) => writeSettings({ language })}
          />
        </Card>
        <Section title={t("settings.unit")}>
          <Card>
            <UnitChoice onChanged={dismissPresetUndos} />
            <Text variant="detail" color="textSoft" centered>
              {t("settings.unitHint")}
            </Text>
          </Card>
        </Section>
        <Section title={t("settings.night")}>
          <Card>
            <ActionRow
              title={night}
              label={t("field.named", { label: t("settings.night"), value: night })}
              hint={t("settings.nightHint")}
              icon={Moon}
              hue="dusk"
              onPress={() => openSheet(<NightSheet night={settings} />)}
            />
          </Card>
        </Section>
        {PRESET_KINDS.map((kind) => (
          <PresetSection key={kind} kind={kind} unit={settings.volumeUnit} />
        ))}
        <Section title={t("settings.data")}>
          <Card>
            <SaveBackupRow />
            <RestoreRow />
            <ActionRow
              title={t("settings.deleteAll")}
              hint={t("settings.deleteAllHint")}
              icon={Trash}
              hue="accent"
              destructive
              onPress={() => openSheet(<DeleteAllSheet />)}
            />
          </Card>
        </Section>
        <About />
      </ScreenBody>
    </Screen>
  );
}
