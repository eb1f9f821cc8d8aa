import { useMemo, useState } from "react";

import { nextEnd } from "../diary/clinic/clinicDays";
import { localTimeOf } from "../diary/localTime";
import type { DayRange } from "../diary/ranges";
import type { VolumeUnit } from "../diary/units";
import { usePresentMinute } from "../services/Present";
import type { DiaryRevision } from "../store/useDiaryRevision";

import { type RangeReport, readRange } from "./readRange";

/** The same object until the range or the diary changes, or one of its daytimes or nights ends. */
export function useReport(
  diary: DiaryRevision,
  { first, last }: DayRange,
  unit: VolumeUnit,
): RangeReport {
  const now = localTimeOf(usePresentMinute());
  const [asOf, setAsOf] = useState(now);
  const report = useMemo(
    () => readRange(diary, { first, last }, asOf, unit),
    [diary, first, last, asOf, unit],
  );

  // A flight west turns the clock back into a daytime that had ended.
  if (now < asOf || now >= nextEnd(report.days, asOf)) setAsOf(now);
  return report;
}
