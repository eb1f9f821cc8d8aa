import { useCallback, useState } from "react";

import type { DiaryRepository } from "../db/repository";
import type { LocalDay } from "../diary/localTime";
import { useDiaryRead } from "../services/useDiaryRead";

import { latestPage, type Loaded, pageAt, withEarlierPage, withLaterPage } from "./pages";
import { readHistory } from "./readHistory";

/** History's list and the ways to move through it. */
export function useHistory() {
  const [loaded, setLoaded] = useState(latestPage);
  // Counts the jumps, after each of which the list starts again from its top.
  const [jumps, setJumps] = useState(0);

  const read = useCallback(
    (diary: DiaryRepository) => {
      function jump(page: Loaded) {
        setLoaded(page);
        setJumps((count) => count + 1);
      }
      return {
        ...readHistory(diary, loaded),
        loadEarlier: () => setLoaded(withEarlierPage(diary, loaded)),
        loadLater: () => setLoaded(withLaterPage(diary, loaded)),
        hasEntriesOn: (day: LocalDay) => diary.dayReached(day, "earlier", 1) === day,
        jumpTo: (day: LocalDay) => jump(pageAt(diary, day)),
        jumpToLatest: () => jump(latestPage),
      };
    },
    [loaded],
  );

  return { ...useDiaryRead(read), jumps };
}
