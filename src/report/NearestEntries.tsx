import { useMemo } from "react";

import type { LocalDay } from "../diary/localTime";
import { countDays, type DayRange, daysEndingOn } from "../diary/ranges";
import { useLocale } from "../i18n/LocaleProvider";
import type { DiaryRevision } from "../store/useDiaryRevision";
import { useLastReachableDay } from "../store/useLastReachableDay";

import { ElsewhereNote } from "./ElsewhereNote";
import { nearestDay } from "./nearestDay";

type Props = {
  diary: DiaryRevision;
  range: DayRange;
  /** Gets the date, and a range as long as the empty one that runs from it into the entries. */
  onGo: (day: LocalDay, moved: DayRange) => void;
};

/** For an empty range. An empty diary has nowhere to go, and gets nothing. */
export function NearestEntries({ diary, range, onGo }: Props) {
  const { t, formatDay } = useLocale();
  const day = useMemo(() => nearestDay(diary, range), [diary, range]);
  const lastDay = useLastReachableDay(diary);
  if (day === null) return null;

  const length = countDays(range);
  const last = day > range.last ? Math.min(day + length - 1, lastDay) : day;
  return (
    <ElsewhereNote
      message={t("chart.nearest", { date: formatDay(day, "dayMonthYear") })}
      action={t("chart.showNearest")}
      onPress={() => onGo(day, daysEndingOn(last, length))}
    />
  );
}
