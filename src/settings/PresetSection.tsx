import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { PRESETS_PER_KIND } from "../diary/limits";
import type { Preset, PresetKind } from "../diary/presets";
import type { VolumeUnit } from "../diary/units";
import { KIND_HUES } from "../entry/appearance";
import { useServices } from "../services/services";
import { usePresets } from "../store/usePreferences";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { openSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";

import { PresetRow } from "./PresetRow";
import { PresetSheet } from "./PresetSheet";
import { usePresetEdits } from "./usePresetEdits";

/** One kind's presets, to edit, add to, delete from and reorder. */
export function PresetSection({ kind, unit }: { kind: PresetKind; unit: VolumeUnit }) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { save, move, remove } = usePresetEdits(unit);
  const list = usePresets(kind);
  const isLastLeft = list.length <= PRESETS_PER_KIND.min;

  function add() {
    const preset = { id: newId(), kind, sortOrder: list.length };
    openSheet(<PresetSheet valueMl={null} onSave={(valueMl) => save({ ...preset, valueMl })} />);
  }

  function edit(preset: Preset) {
    openSheet(
      <PresetSheet valueMl={preset.valueMl} onSave={(valueMl) => save({ ...preset, valueMl })} />,
    );
  }

  return (
    <Section title={t(`settings.presets.${kind}`)}>
      <Card>
        {list.map((preset, index) => (
          <PresetRow
            key={preset.id}
            preset={preset}
            unit={unit}
            onEdit={() => edit(preset)}
            onMoveUp={index > 0 ? () => move(preset, -1) : undefined}
            onMoveDown={index < list.length - 1 ? () => move(preset, 1) : undefined}
            onDelete={isLastLeft ? undefined : () => remove(preset)}
          />
        ))}
        {isLastLeft && (
          <Text variant="detail" color="textSoft" centered>
            {t("settings.lastPreset")}
          </Text>
        )}
        {list.length < PRESETS_PER_KIND.max ? (
          <Button
            label={t(`settings.addPreset.${kind}`)}
            icon={Plus}
            variant={KIND_HUES[kind]}
            onPress={add}
          />
        ) : (
          <Text variant="detail" color="textSoft" centered>
            {t("settings.presetsFull", { count: PRESETS_PER_KIND.max })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
