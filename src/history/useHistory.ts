import { useState } from "react";

import type { Entry } from "../diary/entry";
import { localDayOf, type LocalDay } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { useToast } from "../services/useToast";
import { datesChanged } from "../store/diaryStore";
import { type DiaryRevision, useDiaryRevision } from "../store/useDiaryRevision";

import { latestPage, type Loaded, pageAt, withEarlierPage, withLaterPage } from "./pages";
import { readHistory } from "./readHistory";

/** History's list and the ways to move through it. */
export function useHistory() {
  const { t, formatDay } = useLocale();
  const diary = useDiaryRevision();
  const toast = useToast();
  const [loaded, setLoaded] = useState(latestPage);
  // Counts the jumps, after each of which the list starts again from its top.
  const [jumps, setJumps] = useState(0);
  const list = useLoadedDays(diary, loaded);

  const [lastAdded, setLastAdded] = useState(diary.lastAdded);
  const [toReveal, setToReveal] = useState<Entry | null>(null);

  if (diary.lastAdded && diary.lastAdded !== lastAdded) {
    const day = localDayOf(diary.lastAdded);
    const isLoaded = list.sections.some(([heading]) => heading.day === day);
    if (isLoaded) setToReveal(diary.lastAdded);
    else jumpToEntry(diary.lastAdded);
    setLastAdded(diary.lastAdded);
  }

  function jump(page: Loaded) {
    setToReveal(null);
    setLoaded(page);
    setJumps(jumps + 1);
  }

  function jumpToEntry(entry: Entry) {
    jump(pageAt(diary, localDayOf(entry)));
    setToReveal(entry);
  }

  function jumpTo(day: LocalDay) {
    jump(pageAt(diary, day));
    if (diary.dayReached(day, "earlier", 1) !== day) {
      const message = t("history.nothingOn", { date: formatDay(day, "dayMonthYear") });
      toast.show({ key: "jump", message });
    }
  }

  return {
    items: list.items,
    topDay: list.range?.last,
    hasLater: list.hasLater,
    jumps,
    toReveal,
    jumpTo,
    jumpToEntry,
    jumpToLatest: () => jump(latestPage),
    loadEarlier: () => setLoaded(withEarlierPage(diary, loaded)),
    loadLater: () => setLoaded(withLaterPage(diary, loaded)),
  };
}

export type History = ReturnType<typeof useHistory>;

/** Carries each read over to the next, so that an edit costs the same however far the user has scrolled. */
function useLoadedDays(diary: DiaryRevision, loaded: Loaded) {
  const { revision } = diary;
  const [last, setLast] = useState(() => ({ revision, loaded, list: readHistory(diary, loaded) }));
  if (last.revision === revision && last.loaded === loaded) return last.list;

  const changed = datesChanged(last.revision, revision);
  const list = readHistory(diary, loaded, changed ? { ...last.list, changed } : undefined);
  setLast({ revision, loaded, list });
  return list;
}
