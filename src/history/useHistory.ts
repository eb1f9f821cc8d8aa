import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import type { Entry } from "../diary/entry";
import { localDayOf, type LocalDay } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { useToast } from "../services/useToast";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { useGuardedRead } from "../store/useGuardedRead";

import {
  firstEntryAfter,
  latestPage,
  type Loaded,
  pageAt,
  withEarlierPage,
  withLaterPage,
} from "./pages";
import { useLoadedDays } from "./useLoadedDays";

/** History's list and the ways to move through it. */
export function useHistory() {
  const { t, formatDay } = useLocale();
  const diary = useDiaryRevision();
  const { today } = usePresent();
  const guarded = useGuardedRead();
  const toast = useToast();
  const [loaded, setLoaded] = useState(latestPage);
  // Counts the jumps, after each of which the list starts again from its top.
  const [jumps, setJumps] = useState(0);
  const list = useLoadedDays(diary, loaded);

  // The date that was asked for, which may have no entries for the list to open on.
  const [picked, setPicked] = useState<{ day: LocalDay; on: LocalDay } | null>(null);
  const pickedDay = picked?.on === today ? picked.day : null;
  useFocusEffect(useCallback(() => () => setPicked(null), []));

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
    setPicked({ day, on: today });
    if (diary.dayReached(day, "earlier", 1) !== day) {
      const message = t("history.nothingOn", { date: formatDay(day, "dayMonthYear") });
      toast.show({ key: "jump", message });
    }
  }

  function jumpToLatest() {
    jump(latestPage);
    setPicked(null);
  }

  function loadLater() {
    setLoaded(withLaterPage(diary, loaded));
    // The list holds its place, so the new days would all lie out of sight above it.
    setToReveal(list.range && firstEntryAfter(diary, list.range.last));
  }

  return {
    items: list.items,
    topDay: list.range?.last,
    hasLater: list.hasLater,
    /** The date that the user has gone to, if any. */
    visitedDay: pickedDay ?? (list.hasLater ? list.range?.last : undefined),
    jumps,
    toReveal,
    jumpTo: (day: LocalDay) => guarded(() => jumpTo(day)),
    jumpToEntry,
    jumpToLatest,
    loadEarlier: () => guarded(() => setLoaded(withEarlierPage(diary, loaded))),
    loadLater: () => guarded(loadLater),
  };
}

export type History = ReturnType<typeof useHistory>;
