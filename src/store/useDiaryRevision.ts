import { useFocusEffect } from "expo-router";
import { startTransition, useCallback, useMemo, useState } from "react";

import { useDiaryStore } from "./OpenDiary";

/**
 * The diary to draw from: a new object after each write, so that it can be a dependency of
 * `useMemo`. A screen that is out of focus sleeps through writes and catches up when it is shown.
 */
export function useDiaryRevision() {
  const store = useDiaryStore();
  const [{ diary, revision, lastAdded }, setSeen] = useState(store.getState);

  useFocusEffect(
    useCallback(() => {
      setSeen(store.getState());
      // As a transition, so that the toast which confirms a write is drawn first.
      return store.subscribe((latest) => startTransition(() => setSeen(latest)));
    }, [store]),
  );

  return useMemo(() => ({ ...diary, revision, lastAdded }), [diary, revision, lastAdded]);
}
