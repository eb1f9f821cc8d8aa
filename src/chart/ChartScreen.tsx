import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import type { LocalDay } from "../diary/localTime";
import { type Period, periodRange } from "../diary/ranges";
import { ExportButton } from "../report/ExportButton";
import { NearestEntries } from "../report/NearestEntries";
import { useReport } from "../report/useReport";
import { useDiaryEra } from "../store/OpenDiary";
import { useSettings } from "../store/usePreferences";
import { Screen, ScreenBody } from "../ui/Screen";

import { ChartCard } from "./ChartCard";
import { FigureCards } from "./FigureCards";
import { RangeControls } from "./RangeControls";
import { useChartRange } from "./useChartRange";

export function ChartScreen() {
  // After Delete all, Chart starts again from today.
  return <Chart key={useDiaryEra().era} />;
}

function Chart() {
  const { t } = useTranslation();
  const chartRange = useChartRange();
  const { period, day, range, lastDay, goTo } = chartRange;
  const rangeToExport =
    period === "day" ? undefined : { ...range, last: Math.min(range.last, lastDay) };
  // The controls answer a tap at once, and the report follows.
  const shown = { period: useDeferredValue(period), day: useDeferredValue(day) };

  return (
    <Screen title={t("tabs.chart")} trailing={<ExportButton range={rangeToExport} />}>
      <ScreenBody>
        <RangeControls {...chartRange} />
        <Report {...shown} onGo={goTo} />
      </ScreenBody>
    </Screen>
  );
}

type ReportProps = { period: Period; day: LocalDay; onGo: (day: LocalDay) => void };

const Report = memo(function Report({ period, day, onGo }: ReportProps) {
  const { t } = useTranslation();
  const unit = useSettings().volumeUnit;
  const report = useReport(periodRange(period, day), unit);
  // One day's chart shows totals. A longer one shows averages, and says so.
  const title = t(period === "day" ? "chart.byHour" : "chart.byHourPerDay");

  return (
    <>
      <ChartCard title={title} report={report} unit={unit} />
      {report.stats.daysWithEntries > 0 ? (
        <FigureCards title={title} report={report} unit={unit} />
      ) : (
        <NearestEntries
          range={report.range}
          onGo={(nearest, moved) => onGo(period === "week" ? moved.last : nearest)}
        />
      )}
    </>
  );
});
