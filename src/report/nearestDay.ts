import type { DiaryRepository } from "../db/repository";
import type { EntryKind } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import type { DayRange } from "../diary/ranges";

/** A mark alone gives no figure. */
const COUNTED_KINDS: EntryKind[] = ["void", "intake", "leak"];

/** The last date in a range that has something to report, or else the one nearest to the range. */
export function nearestDay(diary: DiaryRepository, { first, last }: DayRange): LocalDay | null {
  const earlier = diary.dayReached(last, "earlier", 1, COUNTED_KINDS);
  const later = diary.dayReached(last + 1, "later", 1, COUNTED_KINDS);
  if (earlier === null || later === null) return earlier ?? later;
  return first - earlier <= later - last ? earlier : later;
}
