import type { DiaryReader } from "../db/repository";
import { type ClinicDay, clinicDaysOf } from "../diary/clinic/clinicDays";
import { NIGHT_REACH_DAYS } from "../diary/clinic/nights";
import { type Per24Hours, per24HoursOf } from "../diary/clinic/per24Hours";
import type { EntryFacts } from "../diary/entry";
import type { LocalTime } from "../diary/localTime";
import type { NightWindow } from "../diary/night";
import { type DayRange, widen } from "../diary/ranges";
import { type Stats, summarize } from "../diary/stats";
import { roundedAsShown, type VolumeUnit } from "../diary/units";

/** A range's figures. Chart and every export start from this. */
export type RangeReport<Item = EntryFacts> = {
  range: DayRange;
  night: NightWindow;
  entries: Item[];
  days: ClinicDay<Item>[];
  per24Hours: Per24Hours | null;
  stats: Stats;
};

export function readRange(
  diary: DiaryReader,
  range: DayRange,
  now: LocalTime,
  unit: VolumeUnit = "ml",
): RangeReport {
  return reportOn(diary.factsIn(range), diary, range, now, unit);
}

/** The same with whole entries, for the PDF. */
export function readRangeWithNotes(diary: DiaryReader, range: DayRange, now: LocalTime) {
  return reportOn(diary.entriesIn(range), diary, range, now, "ml");
}

function reportOn<Item extends EntryFacts>(
  stored: Item[],
  diary: DiaryReader,
  range: DayRange,
  now: LocalTime,
  unit: VolumeUnit,
): RangeReport<Item> {
  const entries = roundedAsShown(stored, unit);
  const night = diary.settings();
  const marks = diary.marksIn(widen(range, NIGHT_REACH_DAYS));
  const days = clinicDaysOf({ range, entries, marks, window: night, now });
  return {
    range,
    night,
    entries,
    days,
    per24Hours: per24HoursOf(days),
    stats: summarize(entries, night, unit),
  };
}
