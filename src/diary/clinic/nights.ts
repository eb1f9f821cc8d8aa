import type { MarkEntry, MarkType } from "../entry";
import { gather } from "../lists";
import {
  DAY_MS,
  HOUR_MS,
  type LocalDay,
  type LocalTime,
  localTimeAt,
  localTimeOf,
  MINUTE_MS,
} from "../localTime";
import { minutesFrom, type NightWindow } from "../night";

import { lengthOf, middleOf, pairMarks, type Spell } from "./spells";

const LONE_MARK_REACH_MS = 6 * HOUR_MS;

/** Whatever the window and the marks, a night lies within this many days of its date. */
export const NIGHT_REACH_DAYS = 2;

/** An end that has no mark is the night window's. */
export type Night = Spell & { hasBedMark: boolean; hasUpMark: boolean };

/** The night of each of the ascending dates: the window that ends on it, unless marks move it. */
export function nightsOf(
  dates: readonly LocalDay[],
  marks: readonly MarkEntry[],
  window: NightWindow,
): Night[] {
  const { spells, lone } = pairMarks(marks);
  // Each belongs to the date whose window has its middle, its start or its end nearest.
  const origin = windowOn(0, window);
  const spellsByDate = gather(spells, (spell) => daysApart(middleOf(origin), middleOf(spell)));
  const loneByDate = gather(lone, (mark) =>
    daysApart(mark.type === "bed" ? origin.start : origin.end, localTimeOf(mark)),
  );

  const nights: Night[] = [];
  for (const date of dates) {
    const night =
      longestSpell(spellsByDate.get(date) ?? []) ??
      movedByLoneMarks(windowOn(date, window), loneByDate.get(date) ?? []);
    nights.push(startingNoEarlier(night, nights.at(-1)?.end ?? -Infinity));
  }
  return nights;
}

function windowOn(date: LocalDay, { nightStartMin, nightEndMin }: NightWindow): Night {
  const end = localTimeAt(date, nightEndMin);
  const start = end - minutesFrom(nightStartMin, nightEndMin) * MINUTE_MS;
  return { start, end, hasBedMark: false, hasUpMark: false };
}

function daysApart(from: LocalTime, to: LocalTime): number {
  return Math.round((to - from) / DAY_MS);
}

function longestSpell(spells: Spell[]): Night | undefined {
  const [longest] = spells.sort((a, b) => lengthOf(b) - lengthOf(a));
  return longest && { ...longest, hasBedMark: true, hasUpMark: true };
}

function movedByLoneMarks(window: Night, marks: MarkEntry[]): Night {
  if (marks.length === 0) return window;
  const bed = nearestMark(marks, "bed", window.start);
  const up = nearestMark(marks, "up", window.end);
  const moved = {
    start: bed ?? window.start,
    end: up ?? window.end,
    hasBedMark: bed !== undefined,
    hasUpMark: up !== undefined,
  };
  return lengthOf(moved) > 0 ? moved : window;
}

function nearestMark(marks: MarkEntry[], type: MarkType, to: LocalTime): LocalTime | undefined {
  const distance = (time: LocalTime) => Math.abs(time - to);
  return marks
    .filter((mark) => mark.type === type)
    .map(localTimeOf)
    .sort((a, b) => distance(a) - distance(b))
    .find((time) => distance(time) <= LONE_MARK_REACH_MS);
}

function startingNoEarlier(night: Night, earliest: LocalTime): Night {
  return {
    start: Math.max(night.start, earliest),
    end: Math.max(night.end, earliest),
    hasBedMark: night.hasBedMark && night.start >= earliest,
    hasUpMark: night.hasUpMark && night.end >= earliest,
  };
}
