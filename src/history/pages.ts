import type { DiaryReader } from "../db/repository";
import { Entry } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import { daysEndingOn, type DayRange } from "../diary/ranges";

/** A page is at least this many entries, made up to whole days so that each day's totals hold. */
const PAGE_ENTRIES = 60;

/** The days that History has loaded. A null end follows the diary: its latest day, or one page. */
export type Loaded = { first: LocalDay | null; last: LocalDay | null };

export const latestPage: Loaded = { first: null, last: null };

/** Opens at a date, or at the nearest one with entries, earlier for choice. */
export function pageAt(diary: DiaryReader, day: LocalDay): Loaded {
  const nearest = diary.dayReached(day, "earlier", 1) ?? diary.dayReached(day, "later", 1);
  return { first: null, last: openIfLatest(diary, nearest) };
}

export function loadedRange(diary: DiaryReader, loaded: Loaded): DayRange | null {
  const last = loaded.last ?? diary.lastDay();
  if (last === null) return null;
  const onePageBack = diary.dayReached(last, "earlier", PAGE_ENTRIES);
  // Everything up to the loaded days has been deleted.
  if (onePageBack === null) return loadedRange(diary, latestPage);
  return { first: Math.min(loaded.first ?? last, onePageBack), last };
}

export function withEarlierPage(diary: DiaryReader, loaded: Loaded): Loaded {
  const range = loadedRange(diary, loaded);
  const first = range && diary.dayReached(range.first - 1, "earlier", PAGE_ENTRIES);
  return range === null || first === null
    ? loaded
    : { first, last: openIfLatest(diary, range.last) };
}

export function withLaterPage(diary: DiaryReader, loaded: Loaded): Loaded {
  const range = loadedRange(diary, loaded);
  const last = range && diary.dayReached(range.last + 1, "later", PAGE_ENTRIES);
  return range === null || last === null
    ? loaded
    : { first: range.first, last: openIfLatest(diary, last) };
}

export function hasDaysAfter(diary: DiaryReader, day: LocalDay): boolean {
  return nextDayWithEntries(diary, day) !== null;
}

export function firstEntryAfter(diary: DiaryReader, day: LocalDay): Entry | null {
  const next = nextDayWithEntries(diary, day);
  return next === null ? null : (diary.entriesIn(daysEndingOn(next, 1))[0] ?? null);
}

function nextDayWithEntries(diary: DiaryReader, day: LocalDay): LocalDay | null {
  return diary.dayReached(day + 1, "later", 1);
}

/** An end that has reached the latest day is left open, so that tomorrow's entries appear. */
function openIfLatest(diary: DiaryReader, last: LocalDay | null): LocalDay | null {
  return last !== null && hasDaysAfter(diary, last) ? last : null;
}
