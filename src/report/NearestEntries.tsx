import type { LocalDay } from "../diary/localTime";
import { formatDay } from "../i18n/dates";
import { t } from "../i18n/t";
import { useNearestDay } from "../store/useDiarySpan";

import { ElsewhereNote } from "./ElsewhereNote";

/** For an empty range. An empty diary has nowhere to go, and gets nothing. */
export function NearestEntries({ to, onGo }: { to: LocalDay; onGo: (day: LocalDay) => void }) {
  const day = useNearestDay(to);
  if (day === null) return null;

  return (
    <ElsewhereNote
      message={t("chart.nearest", { date: formatDay(day, "dayMonthYear") })}
      action={t("chart.showNearest")}
      onPress={() => onGo(day)}
    />
  );
}
