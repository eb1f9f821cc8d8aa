import { datesOf } from "../days";
import type { EntryFacts, MarkEntry } from "../entry";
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
    const time = localTimeOf(entry);
    const index = lastIndexUpTo(starts, time);
    const day = days[index];
    if (!day) continue;
    if (isBeforeBed(entry, time, day.night)) day.daytime.push(entry);
    else if (isOnGettingUp(entry, time, day.night)) days[index + 1]?.daytime.push(entry);
    else day.overnight.push(entry);
  }
  return days;
}

function isBeforeBed({ kind }: EntryFacts, time: LocalTime, night: Night): boolean {
  const sinceBedMs = time - night.start;
  return sinceBedMs < 0 || (kind === "void" && night.hasBedMark && sinceBedMs <= SAME_TRIP_MS);
}

function isOnGettingUp({ kind }: EntryFacts, time: LocalTime, night: Night): boolean {
  return kind === "void" && night.hasUpMark && night.end - time <= SAME_TRIP_MS;
}

/** Only the dates near an entry, so that years without any cost nothing. */
function datesAround(entries: readonly EntryFacts[]): LocalDay[] {
  const dates = new Set<LocalDay>();
  for (const date of datesOf(entries)) {
    for (let step = -NIGHT_REACH_DAYS; step <= NIGHT_REACH_DAYS; step++) dates.add(date + step);
  }
  return [...dates].sort((a, b) => a - b);
}
