import Plus from "lucide-react-native/icons/plus";

import { PRESETS_PER_KIND } from "../diary/limits";
import { type Preset, type PresetKind, withList } from "../diary/presets";
import type { VolumeUnit } from "../diary/units";
import { KIND_HUES } from "../entry/appearance";
import { t } from "../i18n/t";
import { useServices } from "../services/services";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { usePresets } from "../store/usePreferences";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { openSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";

import { PresetRow } from "./PresetRow";
import { PresetSheet } from "./PresetSheet";

/** One kind's presets, to edit, add to, delete from and reorder. */
export function PresetSection({ kind, unit }: { kind: PresetKind; unit: VolumeUnit }) {
  const { newId } = useServices();
  const write = useDiaryWrite();
  const list = usePresets(kind);

  function save(changed: Preset[], onSaved?: () => void) {
    write((diary) => diary.savePreferences({ presets: withList(diary.presets(), kind, changed) }), {
      onSaved,
    });
  }

  function askForValue(currentMl: number | null, listWith: (valueMl: number) => Preset[]) {
    openSheet(
      <PresetSheet
        valueMl={currentMl}
        onSave={(valueMl, close) => save(listWith(valueMl), close)}
      />,
    );
  }

  const add = () =>
    askForValue(null, (valueMl) => [
      ...list,
      { id: newId(), kind, valueMl, sortOrder: list.length },
    ]);

  return (
    <Section title={t(`settings.presets.${kind}`)}>
      <Card>
        {list.map((preset, index) => {
          const others = list.toSpliced(index, 1);
          const moveTo = (position: number) => save(others.toSpliced(position, 0, preset));
          return (
            <PresetRow
              key={preset.id}
              preset={preset}
              unit={unit}
              onEdit={() =>
                askForValue(preset.valueMl, (valueMl) => list.with(index, { ...preset, valueMl }))
              }
              onMoveUp={index > 0 ? () => moveTo(index - 1) : undefined}
              onMoveDown={index < others.length ? () => moveTo(index + 1) : undefined}
              onDelete={list.length > PRESETS_PER_KIND.min ? () => save(others) : undefined}
            />
          );
        })}
        {list.length < PRESETS_PER_KIND.max ? (
          <Button
            label={t(`settings.addPreset.${kind}`)}
            icon={Plus}
            variant={KIND_HUES[kind]}
            onPress={add}
          />
        ) : (
          <Text variant="detail" color="textSoft" centered>
            {t("settings.presetsFull", { max: PRESETS_PER_KIND.max })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
