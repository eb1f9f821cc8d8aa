import { useMemo, useState } from "react";

import type { LocalDay } from "../diary/localTime";
import { formatDay } from "../i18n/dates";
import { t } from "../i18n/t";
import { useToast } from "../services/useToast";
import { useDiaryRevision } from "../store/useDiaryRevision";

import { latestPage, type Loaded, pageAt, withEarlierPage, withLaterPage } from "./pages";
import { readHistory } from "./readHistory";

/** History's list and the ways to move through it. */
export function useHistory() {
  const diary = useDiaryRevision();
  const toast = useToast();
  const [loaded, setLoaded] = useState(latestPage);
  // Counts the jumps, after each of which the list starts again from its top.
  const [jumps, setJumps] = useState(0);
  const list = useMemo(() => readHistory(diary, loaded), [diary, loaded]);

  function jump(page: Loaded) {
    setLoaded(page);
    setJumps(jumps + 1);
  }

  function jumpTo(day: LocalDay) {
    jump(pageAt(diary, day));
    if (diary.dayReached(day, "earlier", 1) !== day) {
      toast.show("jump", t("history.nothingOn", { date: formatDay(day, "dayMonthYear") }));
    }
  }

  return {
    ...list,
    jumps,
    jumpTo,
    jumpToLatest: () => jump(latestPage),
    loadEarlier: () => setLoaded(withEarlierPage(diary, loaded)),
    loadLater: () => setLoaded(withLaterPage(diary, loaded)),
  };
}

export type History = ReturnType<typeof useHistory>;
