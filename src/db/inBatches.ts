import type { Entry, EntryKind } from "../diary/entry";
import { dayOf, endOf } from "../diary/localTime";

import type { DiaryReader } from "./repository";

const BATCH_ENTRIES = 1000;

/** A stretch of instants, both ends included. */
type Instants = { from: number; to: number };

const ALL_INSTANTS: Instants = { from: Number.MIN_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

/** Entries by instant, about a thousand at a time, so that years of them are never in memory at once. */
export function* inBatches(
  diary: DiaryReader,
  kinds: EntryKind[],
  { from, to } = ALL_INSTANTS,
): Generator<Entry[]> {
  for (let start = from; start <= to;) {
    // Local dates are near enough to instants to size a batch by.
    const lastDay = diary.dayReached(dayOf(start), "later", BATCH_ENTRIES, kinds);
    const end = lastDay === null ? to : Math.min(endOf(lastDay), to);
    const batch = diary.entriesBetween(start, end, kinds);
    if (batch.length > 0) yield batch;
    start = end + 1;
  }
}
