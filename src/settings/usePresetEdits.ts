import { type Preset, withoutPreset, withPreset, withPresetMoved } from "../diary/presets";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { useToast } from "../services/useToast";
import { useDiaryStore } from "../store/OpenDiary";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { dismissToasts } from "../ui/toast/toasts";

const TOAST_PREFIX = "preset ";

/** Once the lists have changed in another way, a deleted preset no longer has a place in them. */
export function dismissPresetUndos(): void {
  dismissToasts((key) => key.startsWith(TOAST_PREFIX));
}

/** Each edit starts from the stored presets, since a quick second tap can come before a render. */
export function usePresetEdits(unit: VolumeUnit) {
  const { t, formatWithUnit } = useLocale();
  const store = useDiaryStore();
  const { write } = useDiaryWrite();
  const toast = useToast();

  const edit = (change: (presets: Preset[]) => Preset[], onSaved?: () => void) =>
    write((diary) => diary.savePreferences({ presets: change(diary.presets()) }), { onSaved });

  function offerUndo(preset: Preset) {
    if (store.getState().presets.some(({ id }) => id === preset.id)) return;
    toast.show({
      key: TOAST_PREFIX + preset.id,
      message: t("settings.presetDeleted"),
      detail: formatWithUnit(preset.valueMl, unit),
      actions: [{ label: t("actions.undo"), run: () => edit((presets) => [...presets, preset]) }],
    });
  }

  return {
    save: (preset: Preset) => edit((presets) => withPreset(presets, preset), dismissPresetUndos),
    move: (preset: Preset, step: 1 | -1) =>
      edit((presets) => withPresetMoved(presets, preset, step), dismissPresetUndos),
    remove: (preset: Preset) =>
      edit(
        (presets) => withoutPreset(presets, preset),
        () => offerUndo(preset),
      ),
  };
}
