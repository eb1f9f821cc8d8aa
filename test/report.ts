import { addEntries } from "../dev/samples/samples";
import type { Entry, Moment } from "../src/diary/entry";
import { localTimeOf } from "../src/diary/localTime";
import type { NightWindow } from "../src/diary/night";
import type { DayRange } from "../src/diary/ranges";
import { readRangeWithNotes } from "../src/report/readRange";

import { ALL_TIME, at } from "./entries";
import { memoryRepository } from "./memoryRepository";

type Options = { range?: DayRange; night?: NightWindow; now?: Moment };

/** The report on some entries: by default on all of them, and long after the last. */
export function reportOf(
  entries: Entry[],
  { range = ALL_TIME, night, now = at("2099-01-01 00:00") }: Options = {},
) {
  const diary = memoryRepository();
  addEntries(diary, entries);
  diary.savePreferences({ settings: night });
  return readRangeWithNotes(diary, range, localTimeOf(now));
}
