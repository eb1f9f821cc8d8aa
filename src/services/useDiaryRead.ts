import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { useDiaryStore } from "./OpenDiary";
import type { DiaryRepository } from "../db/repository";
import type { Preset } from "../diary/presets";
import type { Settings } from "../diary/settings";

/**
 * Reads from the diary, and again when `read` changes or after a write. A screen that is out of
 * focus sleeps through writes and catches up when it is shown.
 */
export function useDiaryRead<Result>(read: (diary: DiaryRepository) => Result): Result {
  const store = useDiaryStore();
  const isFocused = useIsFocused();
  const [lastSeen, setLastSeen] = useState(store.getState);
  const state = useStore(store, (latest) => (isFocused ? latest : lastSeen));
  if (state !== lastSeen) setLastSeen(state);

  return useMemo(() => read(state.diary), [read, state]);
}

export function useSettings(): Settings {
  return useDiaryRead(readSettings);
}

export function usePresets(): Preset[] {
  return useDiaryRead(readPresets);
}

const readSettings = (diary: DiaryRepository) => diary.settings();
const readPresets = (diary: DiaryRepository) => diary.presets();
