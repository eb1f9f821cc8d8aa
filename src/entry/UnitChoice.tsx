import type { DiaryRepository } from "../db/repository";
import { presetsInUnit } from "../diary/presets";
import { VOLUME_UNITS, type VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { useSettings } from "../store/usePreferences";
import { Segmented } from "../ui/Segmented";

export function UnitChoice({ onChanged }: { onChanged?: () => void }) {
  const { t } = useLocale();
  const { write } = useDiaryWrite();

  function switchTo(diary: DiaryRepository, volumeUnit: VolumeUnit) {
    const presets = presetsInUnit(diary.presets(), diary.settings().volumeUnit, volumeUnit);
    diary.savePreferences({ settings: { volumeUnit }, presets });
  }

  return (
    <Segmented
      label={t("settings.unit")}
      options={VOLUME_UNITS.map((value) => ({ value, text: t(`settings.units.${value}`) }))}
      value={useSettings().volumeUnit}
      onSelect={(unit) => write((diary) => switchTo(diary, unit), { onSaved: onChanged })}
    />
  );
}
