import { useMemo, useState } from "react";

import { entryDay } from "../diary/days";
import type { Entry } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { useToast } from "../services/useToast";
import { useDiaryRevision } from "../store/useDiaryRevision";

import { latestPage, type Loaded, pageAt, withEarlierPage, withLaterPage } from "./pages";
import { isHeading, readHistory } from "./readHistory";

/** History's list and the ways to move through it. */
export function useHistory() {
  const { t, formatDay } = useLocale();
  const diary = useDiaryRevision();
  const toast = useToast();
  const [loaded, setLoaded] = useState(latestPage);
  // Counts the jumps, after each of which the list starts again from its top.
  const [jumps, setJumps] = useState(0);
  const list = useMemo(() => readHistory(diary, loaded), [diary, loaded]);

  const [lastAdded, setLastAdded] = useState(diary.lastAdded);
  const [toReveal, setToReveal] = useState<Entry | null>(null);

  if (diary.lastAdded && diary.lastAdded !== lastAdded) {
    const day = entryDay(diary.lastAdded);
    const isLoaded = list.items.some((item) => isHeading(item) && item.day === day);
    if (!isLoaded) jump(pageAt(diary, day));
    setLastAdded(diary.lastAdded);
    setToReveal(diary.lastAdded);
  }

  function jump(page: Loaded) {
    setToReveal(null);
    setLoaded(page);
    setJumps(jumps + 1);
  }

  function jumpTo(day: LocalDay) {
    jump(pageAt(diary, day));
    if (diary.dayReached(day, "earlier", 1) !== day) {
      const message = t("history.nothingOn", { date: formatDay(day, "dayMonthYear") });
      toast.show({ key: "jump", message });
    }
  }

  return {
    ...list,
    jumps,
    toReveal,
    jumpTo,
    jumpToLatest: () => jump(latestPage),
    loadEarlier: () => setLoaded(withEarlierPage(diary, loaded)),
    loadLater: () => setLoaded(withLaterPage(diary, loaded)),
  };
}

export type History = ReturnType<typeof useHistory>;
