import { useState } from "react";

import { datesChanged } from "../store/diaryStore";
import type { DiaryRevision } from "../store/useDiaryRevision";

import type { Loaded } from "./pages";
import { readHistory } from "./readHistory";

/** Carries each read over to the next, so that an edit costs the same however far the user has scrolled. */
export function useLoadedDays(diary: DiaryRevision, loaded: Loaded) {
  const { revision } = diary;
  const [last, setLast] = useState(() => ({ revision, loaded, list: readHistory(diary, loaded) }));
  if (last.revision === revision && last.loaded === loaded) return last.list;

  const changed = datesChanged(last.revision, revision);
  const list = readHistory(diary, loaded, changed ? { ...last.list, changed } : undefined);
  setLast({ revision, loaded, list });
  return list;
}
