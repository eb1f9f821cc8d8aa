import { useFocusEffect } from "expo-router";
import { startTransition, useCallback, useMemo, useState } from "react";

import type { DiaryRepository } from "../db/repository";
import type { Preset } from "../diary/presets";
import type { Settings } from "../diary/settings";

import { useDiaryStore } from "./OpenDiary";

/**
 * Reads from the diary, and again when `read` changes or after a write. A screen that is out of
 * focus sleeps through writes and catches up when it is shown.
 */
export function useDiaryRead<Result>(read: (diary: DiaryRepository) => Result): Result {
  const store = useDiaryStore();
  const [state, setState] = useState(store.getState);

  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      // As a transition, so that the toast which confirms a write is drawn first.
      return store.subscribe((latest) => startTransition(() => setState(latest)));
    }, [store]),
  );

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
