import type { DiaryReader } from "../db/repository";
import { ENTRY_KINDS } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import type { DayRange } from "../diary/ranges";
import { givesFigures } from "../diary/stats";

const COUNTED_KINDS = ENTRY_KINDS.filter((kind) => givesFigures({ kind }));

/** The last date in a range that has something to report, or else the one nearest to the range. */
export function nearestDay(diary: DiaryReader, { first, last }: DayRange): LocalDay | null {
  const earlier = diary.dayReached(last, "earlier", 1, COUNTED_KINDS);
  const later = diary.dayReached(last + 1, "later", 1, COUNTED_KINDS);
  if (earlier === null || later === null) return earlier ?? later;
  return first - earlier <= later - last ? earlier : later;
}
