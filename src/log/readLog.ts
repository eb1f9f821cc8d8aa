import type { DiaryReader } from "../db/repository";
import type { Moment } from "../diary/entry";
import { localDayOf } from "../diary/localTime";
import { periodRange } from "../diary/ranges";
import { latestAllowed } from "../diary/retime";
import { totalsOf } from "../diary/totals";
import { roundedAsShown } from "../diary/units";

const LATEST_COUNT = 5;

/** All that the Log tab shows. */
export function readLog(diary: DiaryReader, now: Moment) {
  const settings = diary.settings();
  const today = diary.factsIn(periodRange("day", localDayOf(now)));
  return {
    unit: settings.volumeUnit,
    totals: totalsOf(roundedAsShown(today, settings.volumeUnit), settings),
    // Entries from a time when the clock was ahead would otherwise stay the latest for good.
    latest: diary.latestEntries(LATEST_COUNT, latestAllowed(now.occurredAt)),
  };
}
