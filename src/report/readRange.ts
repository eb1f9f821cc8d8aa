import type { DiaryRepository } from "../db/repository";
import { clinicDaysOf } from "../diary/clinic/clinicDays";
import { NIGHT_REACH_DAYS } from "../diary/clinic/nights";
import { per24HoursOf } from "../diary/clinic/per24Hours";
import type { LocalTime } from "../diary/localTime";
import type { NightWindow } from "../diary/night";
import { type DayRange, widen } from "../diary/ranges";
import { summarize } from "../diary/stats";
import { roundedAsShown, type VolumeUnit } from "../diary/units";

/** A range's entries, and the days from morning to morning that they fall into. */
export function readDays(
  diary: DiaryRepository,
  range: DayRange,
  now: LocalTime,
  unit: VolumeUnit = "ml",
) {
  const night: NightWindow = diary.settings();
  const entries = roundedAsShown(diary.entriesIn(range), unit);
  const marks = diary.marksIn(widen(range, NIGHT_REACH_DAYS));
  return {
    range,
    night,
    entries,
    days: clinicDaysOf({ range, entries, marks, window: night, now }),
  };
}

/** Those with their figures. Chart and every export start from this. */
export function readRange(
  diary: DiaryRepository,
  range: DayRange,
  now: LocalTime,
  unit?: VolumeUnit,
) {
  const read = readDays(diary, range, now, unit);
  return {
    ...read,
    stats: summarize(read.entries, read.night),
    per24Hours: per24HoursOf(read.days),
  };
}

export type RangeReport = ReturnType<typeof readRange>;
