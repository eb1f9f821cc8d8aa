import { useMemo } from "react";

import { type Preset, type PresetKind, presetList } from "../diary/presets";
import type { Settings } from "../diary/settings";

import { useDiaryRevision } from "./useDiaryRevision";

export function useSettings(): Settings {
  const diary = useDiaryRevision();
  return useMemo(() => diary.settings(), [diary]);
}

export function usePresets(kind: PresetKind): Preset[] {
  const diary = useDiaryRevision();
  return useMemo(() => presetList(diary.presets(), kind), [diary, kind]);
}
