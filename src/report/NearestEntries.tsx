import { useMemo } from "react";

import type { LocalDay } from "../diary/localTime";
import { countDays, type DayRange, daysEndingOn } from "../diary/ranges";
import { useLocale } from "../i18n/LocaleProvider";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { useLastReachableDay } from "../store/useDiarySpan";

import { ElsewhereNote } from "./ElsewhereNote";
import { nearestDay } from "./nearestDay";

type Props = {
  range: DayRange;
  /** Gets the date, and a range as long as the empty one that runs from it into the entries. */
  onGo: (day: LocalDay, moved: DayRange) => void;
};

/** For an empty range. An empty diary has nowhere to go, and gets nothing. */
export function NearestEntries({ range, onGo }: Props) {
  const { t, formatDay } = useLocale();
  const day = useNearestDay(range);
  const lastDay = useLastReachableDay();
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

function useNearestDay({ first, last }: DayRange): LocalDay | null {
  const diary = useDiaryRevision();
  return useMemo(() => nearestDay(diary, { first, last }), [diary, first, last]);
}
