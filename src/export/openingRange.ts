import type { DiaryReader } from "../db/repository";
import { latestDiary } from "../diary/clinic/latestDiary";
import { dayOf, type LocalDay, type LocalTime } from "../diary/localTime";
import { countDays, type DayRange, daysEndingOn, holds, includesDay } from "../diary/ranges";
import type { Settings } from "../diary/settings";
import { nearestDay } from "../report/nearestDay";
import { readRange } from "../report/readRange";

/** Over three weeks of even 40 entries a day. Looking no further keeps Export quick for good. */
const ENTRIES_SEARCHED = 1000;
const LONGEST_SHORT_DIARY_DAYS = 14;

export type RangeChoice = Settings["lastExportRangeDays"] | "custom" | "all";

/** `custom` is the range that Custom has, chosen or not. */
export type RangeSelection = { choice: RangeChoice; custom: DayRange };

/** The latest diary, if it is of the few days that a clinic asks for. */
export function readShortDiary(diary: DiaryReader, now: LocalTime): DayRange | null {
  // An entry logged further east can be dated tomorrow.
  const last = dayOf(now) + 1;
  const first = diary.dayReached(last, "earlier", ENTRIES_SEARCHED);
  if (first === null) return null;

  const { days, entries } = readRange(diary, { first, last }, now);
  const found = latestDiary(days, entries);
  return found && countDays(found) <= LONGEST_SHORT_DIARY_DAYS ? found : null;
}

type Hints = {
  today: LocalDay;
  /** Custom dates that the user set earlier today. */
  ownDates: DayRange | null;
  fromChart: DayRange | null;
  shortDiary: DayRange | null;
};

/** What Export opens on: the first of the hints that there is, or else the remembered days. */
export function openingSelection(
  diary: DiaryReader,
  { today, fromChart, ownDates, shortDiary }: Hints,
): RangeSelection {
  const remembered = diary.settings().lastExportRangeDays;
  const lastDays = daysEndingOn(today, remembered);
  const hasEntries = (range: DayRange) => {
    const day = nearestDay(diary, range);
    return day !== null && includesDay(range, day);
  };
  const asRemembered: RangeSelection = { choice: remembered, custom: fromChart ?? lastDays };
  const asCustom = (custom: DayRange): RangeSelection => ({ choice: "custom", custom });

  if (ownDates) return asCustom(ownDates);
  if (fromChart && hasEntries(fromChart)) return asCustom(fromChart);
  if (shortDiary) return holds(lastDays, shortDiary) ? asRemembered : asCustom(shortDiary);

  const latestDay = nearestDay(diary, lastDays);
  return latestDay === null || hasEntries(lastDays)
    ? asRemembered
    : asCustom(daysEndingOn(latestDay, remembered));
}
