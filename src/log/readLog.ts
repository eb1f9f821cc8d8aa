import type { DiaryRepository } from "../db/repository";
import type { LocalDay } from "../diary/localTime";
import { periodRange } from "../diary/ranges";
import { totalsOf } from "../diary/totals";

const LATEST_COUNT = 5;

/** All that the Log tab shows. */
export function readLog(diary: DiaryRepository, today: LocalDay) {
  const settings = diary.settings();
  return {
    unit: settings.volumeUnit,
    totals: totalsOf(diary.entriesIn(periodRange("day", today)), settings),
    latest: diary.latestEntries(LATEST_COUNT),
  };
}
