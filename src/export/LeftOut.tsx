import { useMemo } from "react";

import { holds } from "../diary/ranges";
import { useLocale } from "../i18n/LocaleProvider";
import { ElsewhereNote } from "../report/ElsewhereNote";
import { NearestEntries } from "../report/NearestEntries";
import type { RangeReport } from "../report/readRange";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { Text } from "../ui/Text";
import { Warning } from "../ui/Warning";

import type { ExportRange } from "./useExportRange";

type Props = Pick<ExportRange, "shortDiary" | "setCustom"> & { report: RangeReport };

/** Says what the range leaves out, and offers the dates that hold it. */
export function LeftOut({ report: { range, entries, stats }, shortDiary, setCustom }: Props) {
  const { t, formatRange, formatNumber } = useLocale();
  const count = entries.length;
  const diary = useDiaryRevision();
  const total = useMemo(() => diary.countEntries(), [diary]);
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
      {!missesDiary && stats.daysWithEntries === 0 && (
        <NearestEntries diary={diary} range={range} onGo={(_, moved) => setCustom(moved)} />
      )}
    </>
  );
}
