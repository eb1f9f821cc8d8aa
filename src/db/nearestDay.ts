import type { LocalDay } from "../diary/localTime";

import type { DiaryRepository } from "./repository";

/** That date if it has entries, or else the last before it that has, or else the first after. */
export function nearestDay(diary: DiaryRepository, day: LocalDay): LocalDay | null {
  return diary.dayReached(day, "earlier", 1) ?? diary.dayReached(day, "later", 1);
}
