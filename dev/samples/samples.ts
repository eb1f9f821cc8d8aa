import type { DiaryRepository } from "../../src/db/repository";
import type { Entry, Moment } from "../../src/diary/entry";

import { generateDiary } from "./generateDiary";
import { threeDays } from "./threeDays";

/** The diary that `?sample=` names: `three-days`, `month`, or a number of entries. */
export function sampleNamed(name: string, now: Moment): Entry[] {
  if (name === "three-days") return threeDays(now);
  if (name === "month") return generateDiary({ count: 30 * 15, perDay: 15, now });
  if (/^\d+$/.test(name)) return generateDiary({ count: Number(name), now });
  throw new Error(`There is no sample called "${name}". Use three-days, month or a number.`);
}

/** Adds many entries in one transaction, leaving presets and settings as they are. */
export function addEntries(diary: DiaryRepository, entries: Entry[]): void {
  diary.restore({ entries, presets: diary.presets(), settings: diary.settings() });
}
