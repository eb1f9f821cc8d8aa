import { entryDay } from "../days";
import { type EntryFacts, isVoid, type MarkEntry } from "../entry";
import { lastIndexUpTo } from "../lists";
import { type LocalDay, type LocalTime, localTimeOf, MINUTE_MS } from "../localTime";
import type { NightWindow } from "../night";

import { type Night, NIGHT_REACH_DAYS, nightsOf } from "./nights";

/** People tap Void and a mark in either order, so a void this near one is on its waking side. */
const SAME_TRIP_MS = 15 * MINUTE_MS;

/** A daytime, which starts as the last night ends, and the night after it. */
export type MorningToMorning<Item = EntryFacts> = {
  start: LocalTime;
  night: Night;
  daytime: Item[];
  overnight: Item[];
};

/** Puts each entry into exactly one day. The days around them are there too, with no entries. */
export function splitIntoDays<Item extends EntryFacts>(
  entries: readonly Item[],
  marks: readonly MarkEntry[],
  window: NightWindow,
): MorningToMorning<Item>[] {
  const nights = nightsOf(datesAround([...entries, ...marks]), marks, window);
  const days = nights.map((night, index): MorningToMorning<Item> => {
    return { start: nights[index - 1]?.end ?? -Infinity, night, daytime: [], overnight: [] };
  });
  const starts = days.map(({ start }) => start);

  for (const entry of entries) {
    const index = lastIndexUpTo(starts, localTimeOf(entry));
    const day = days[index];
    if (!day) continue;
    if (isBeforeBed(entry, day.night)) day.daytime.push(entry);
    else if (isOnGettingUp(entry, day.night)) days[index + 1]?.daytime.push(entry);
    else day.overnight.push(entry);
  }
  return days;
}

function isBeforeBed(entry: EntryFacts, night: Night): boolean {
  const sinceBedMs = localTimeOf(entry) - night.start;
  return sinceBedMs < 0 || (isVoid(entry) && night.hasBedMark && sinceBedMs <= SAME_TRIP_MS);
}

function isOnGettingUp(entry: EntryFacts, night: Night): boolean {
  return isVoid(entry) && night.hasUpMark && night.end - localTimeOf(entry) <= SAME_TRIP_MS;
}

/** Only the dates near an entry, so that years without any cost nothing. */
function datesAround(entries: readonly EntryFacts[]): LocalDay[] {
  const dates = new Set<LocalDay>();
  for (const date of new Set(entries.map(entryDay))) {
    for (let step = -NIGHT_REACH_DAYS; step <= NIGHT_REACH_DAYS; step++) dates.add(date + step);
  }
  return [...dates].sort((a, b) => a - b);
}
