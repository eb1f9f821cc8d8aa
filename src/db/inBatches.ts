import type { Entry, EntryKind } from "../diary/entry";
import { DAY_MS, dayOf, endOf } from "../diary/localTime";

import type { DiaryRepository } from "./repository";

const BATCH_ENTRIES = 1000;

/** A stretch of instants, both ends included. */
type Instants = { from: number; to: number };

const ALL_INSTANTS: Instants = { from: Number.MIN_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

/** Entries by instant, about a thousand at a time, so that years of them are never in memory at once. */
export function* inBatches(
  diary: DiaryRepository,
  kinds: EntryKind[],
  { from, to } = ALL_INSTANTS,
): Generator<Entry[]> {
  for (let start = from; start <= to;) {
    // Local dates are near enough to instants to size a batch by.
    const lastDay = diary.dayReached(dayOf(start), "later", BATCH_ENTRIES, kinds);
    const end = lastDay === null ? to : Math.min(Math.max(endOf(lastDay), start + DAY_MS - 1), to);
    const batch = diary.entriesBetween(start, end, kinds);
    if (batch.length > 0) yield batch;
    start = end + 1;
  }
}

/** A piece of a text file, and how many entries it holds. */
export type FilePart = { text: string; entries: number };
