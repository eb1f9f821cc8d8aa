import { presetsInUnit } from "../diary/presets";
import { VOLUME_UNITS, type VolumeUnit } from "../diary/units";
import { t } from "../i18n/t";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { Segmented } from "../ui/Segmented";
import { Text } from "../ui/Text";

import { dismissPresetUndos } from "./usePresetEdits";

export function UnitSection({ unit }: { unit: VolumeUnit }) {
  const write = useDiaryWrite();

  function choose(volumeUnit: VolumeUnit) {
    write(
      (diary) => {
        const presets = presetsInUnit(diary.presets(), diary.settings().volumeUnit, volumeUnit);
        diary.savePreferences({ settings: { volumeUnit }, presets });
      },
      { onSaved: dismissPresetUndos },
    );
  }

  return (
    <Section title={t("settings.unit")}>
      <Card>
        <Segmented
          label={t("settings.unit")}
          options={VOLUME_UNITS.map((value) => ({ value, text: t(`settings.units.${value}`) }))}
          value={unit}
          onSelect={choose}
        />
        <Text variant="detail" color="textSoft" centered>
          {t("settings.unitHint")}
        </Text>
      </Card>
    </Section>
  );
}
