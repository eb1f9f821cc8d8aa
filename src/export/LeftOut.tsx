import { useMemo } from "react";

import { countDays, daysEndingOn, holds } from "../diary/ranges";
import { formatRange } from "../i18n/dates";
import { formatNumber } from "../i18n/numbers";
import { t } from "../i18n/t";
import { ElsewhereNote } from "../report/ElsewhereNote";
import { NearestEntries } from "../report/NearestEntries";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { Text } from "../ui/Text";
import { Warning } from "../ui/Warning";

import type { ExportRange } from "./useExportRange";

type Props = Pick<ExportRange, "range" | "shortDiary" | "setCustom"> & { count: number };

/** Says what the range leaves out, and offers the dates that hold it. */
export function LeftOut({ range, shortDiary, setCustom, count }: Props) {
  const total = useEntryCount();
  const missesDiary = shortDiary !== null && !holds(range, shortDiary);

  return (
    <>
      {count === 0 && <Warning message={t("export.empty")} />}
      {count > 0 && count < total && (
        <Text color="textSoft" centered>
          {t("export.partial", { count, total: formatNumber(total) })}
        </Text>
      )}
      {missesDiary && (
        <ElsewhereNote
          message={t("export.diaryRuns", { range: formatRange(shortDiary) })}
          action={t("export.useDiaryDates")}
          onPress={() => setCustom(shortDiary)}
        />
      )}
      {!missesDiary && count === 0 && (
        <NearestEntries
          to={range.last}
          onGo={(day) => setCustom(daysEndingOn(day, countDays(range)))}
        />
      )}
    </>
  );
}

function useEntryCount(): number {
  const diary = useDiaryRevision();
  return useMemo(() => diary.countEntries(), [diary]);
}
