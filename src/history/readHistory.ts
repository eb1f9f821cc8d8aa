import type { DiaryRepository } from "../db/repository";
import { groupByDay } from "../diary/days";
import type { Entry } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import type { Totals } from "../diary/totals";

import { hasDaysAfter, type Loaded, loadedRange } from "./pages";

export type DayHeading = { kind: "day"; id: string; day: LocalDay; totals: Totals };
export type HistoryItem = DayHeading | Entry;

export function isHeading(item: HistoryItem): item is DayHeading {
  return item.kind === "day";
}

/** The loaded days as one flat list, latest first: a heading, its entries, the next heading. */
export function readHistory(diary: DiaryRepository, loaded: Loaded) {
  const settings = diary.settings();
  const range = loadedRange(diary, loaded);
  const days = range ? groupByDay(diary.entriesIn(range), settings) : [];
  const items = days
    .flatMap(({ day, entries, totals }): HistoryItem[] => [
      ...entries,
      { kind: "day", id: `day-${day}`, day, totals },
    ])
    .reverse();

  return {
    items,
    topDay: range?.last,
    hasLater: range !== null && hasDaysAfter(diary, range.last),
    unit: settings.volumeUnit,
  };
}
