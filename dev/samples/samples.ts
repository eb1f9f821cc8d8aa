import type { DiaryRepository } from "../../src/db/repository";
import type { Entry, Moment } from "../../src/diary/entry";
import { localDayOf } from "../../src/diary/localTime";
import { daysEndingOn } from "../../src/diary/ranges";

import { generateDiary } from "./generateDiary";
import { markedNights } from "./markedNights";
import { threeDays } from "./threeDays";
import { type WrittenDay, writtenDiary } from "./writtenDiary";

const PER_DAY = 15;

/** The diary that `?sample=` names. */
export function sampleNamed(name: string, now: Moment): Entry[] {
  if (name === "three-days") return threeDays(now);
  if (name === "marked-nights") return markedNights(now);
  if (name === "month") return generateDiary({ count: 30 * PER_DAY, perDay: PER_DAY, now });
  if (/^\d+$/.test(name)) return generateDiary({ count: Number(name), now });
  if (/^\d+-days$/.test(name)) return lastDays(parseInt(name), now);
  if (/^\d+-days-marked$/.test(name)) {
    return [...lastDays(parseInt(name), now), ...nightlyMarks(parseInt(name), now)];
  }
  throw new Error(`There is no sample called "${name}". The README lists them.`);
}

function lastDays(count: number, now: Moment): Entry[] {
  const { first } = daysEndingOn(localDayOf(now), count);
  const entries = generateDiary({ count: count * PER_DAY, perDay: PER_DAY, now });
  return entries.filter((entry) => localDayOf(entry) >= first);
}

function nightlyMarks(count: number, now: Moment): Entry[] {
  const day: WrittenDay = {
    "06:10": { kind: "mark", type: "up" },
    "22:40": { kind: "mark", type: "bed" },
  };
  const marks = writtenDiary(Array(count).fill(day), now);
  return marks.filter(({ occurredAt }) => occurredAt <= now.occurredAt);
}

/** Adds many entries in one transaction, leaving presets and settings as they are. */
export function addEntries(diary: DiaryRepository, entries: Entry[]): void {
  diary.restore({ entries, presets: diary.presets(), settings: diary.settings() });
}
