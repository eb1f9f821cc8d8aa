import type { DiaryReader } from "../db/repository";
import { groupByDay } from "../diary/days";
import type { Entry } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import { countDays, type DayRange, daysEndingOn, includesDay, overlapOf } from "../diary/ranges";
import type { Totals } from "../diary/totals";

import { hasDaysAfter, type Loaded, loadedRange } from "./pages";

export type DayHeading = { kind: "day"; id: string; day: LocalDay; totals: Totals };
export type HistoryItem = DayHeading | Entry;

export function isHeading(item: HistoryItem): item is DayHeading {
  return item.kind === "day";
}

/** The days that were read before, and the dates that have changed since. */
type Known = { range: DayRange | null; sections: DaySection[]; changed: LocalDay[] };

/** A day's heading, and then its entries, latest first. */
type DaySection = [DayHeading, ...Entry[]];

/** The loaded days as one flat list, latest first. Those that are known are not read again. */
export function readHistory(diary: DiaryReader, loaded: Loaded, known?: Known) {
  const range = loadedRange(diary, loaded);
  const sections = range ? sectionsIn(diary, range, known) : [];
  const items: HistoryItem[] = [];
  for (const section of sections) items.push(...section);

  return {
    range,
    sections,
    items,
    hasLater: loaded.last !== null && range !== null && hasDaysAfter(diary, range.last),
  };
}

function sectionsIn(diary: DiaryReader, range: DayRange, known?: Known): DaySection[] {
  const overlap = known?.range && overlapOf(range, known.range);
  if (!overlap) return readSections(diary, range);

  const changed = new Set(known.changed.filter((day) => includesDay(overlap, day)));
  const kept = known.sections.filter(([{ day }]) => includesDay(overlap, day) && !changed.has(day));
  const missing = [
    { first: range.first, last: overlap.first - 1 },
    { first: overlap.last + 1, last: range.last },
    ...[...changed].map((day) => daysEndingOn(day, 1)),
  ].filter((part) => countDays(part) > 0);

  const read = missing.flatMap((part) => readSections(diary, part));
  return [...read, ...kept].sort(([a], [b]) => b.day - a.day);
}

function readSections(diary: DiaryReader, range: DayRange): DaySection[] {
  return groupByDay(diary.entriesIn(range), diary.settings())
    .map(({ day, entries, totals }): DaySection => [
      { kind: "day", id: `day-${day}`, day, totals },
      ...entries.reverse(),
    ])
    .reverse();
}
