import { useStore } from "zustand";

import { type Preset, type PresetKind, presetList } from "../diary/presets";
import type { Settings } from "../diary/settings";

import { useDiaryStore } from "./OpenDiary";

export function useSettings(): Settings {
  return useStore(useDiaryStore(), ({ settings }) => settings);
}

export function usePresets(kind: PresetKind): Preset[] {
  return presetList(
    useStore(useDiaryStore(), ({ presets }) => presets),
    kind,
  );
}
