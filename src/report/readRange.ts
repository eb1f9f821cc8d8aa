import type { DiaryRepository } from "../db/repository";
import type { NightWindow } from "../diary/night";
import type { DayRange } from "../diary/ranges";
import { summarize } from "../diary/stats";

/** A range's entries and figures. Chart and every export start from this. */
export function readRange(diary: DiaryRepository, range: DayRange) {
  const night: NightWindow = diary.settings();
  const entries = diary.entriesIn(range);
  return { range, night, entries, stats: summarize(entries, night) };
}

export type RangeReport = ReturnType<typeof readRange>;
