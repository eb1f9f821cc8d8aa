import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";

import type { DiaryReader } from "../db/repository";
import type { Entry } from "../diary/entry";

import type { Revision } from "./diaryStore";
import { useDiaryStore } from "./OpenDiary";

export type DiaryRevision = DiaryReader & { revision: Revision; lastAdded: Entry | null };

/**
 * The diary to draw from: a new object after each write, so that it can be a dependency of
 * `useMemo`. A screen that is out of focus sleeps through writes and catches up when it is shown.
 */
export function useDiaryRevision(): DiaryRevision {
  const store = useDiaryStore();
  const [{ diary, revision, settings, lastAdded }, setSeen] = useState(store.getState);

  useFocusEffect(
    useCallback(() => {
      setSeen(store.getState());
      return store.subscribe((latest) => setSeen(latest));
    }, [store]),
  );

  // The store holds the settings already, so SQLite is not asked for them.
  return useMemo(
    () => ({ ...diary, settings: () => settings, revision, lastAdded }),
    [diary, settings, revision, lastAdded],
  );
}
