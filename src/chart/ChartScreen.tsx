import { useTranslation } from "react-i18next";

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
  const { period, range, lastDay, goTo } = chartRange;
  const rangeToExport =
    period === "day" ? undefined : { ...range, last: Math.min(range.last, lastDay) };
  const unit = useSettings().volumeUnit;
  const report = useReport(range, unit);
  // One day's chart shows totals. A longer one shows averages, and says so.
  const title = t(period === "day" ? "chart.byHour" : "chart.byHourPerDay");

  return (
    <Screen title={t("tabs.chart")} trailing={<ExportButton range={rangeToExport} />}>
      <ScreenBody>
        <RangeControls {...chartRange} />
        <ChartCard title={title} report={report} unit={unit} />
        {report.stats.daysWithEntries > 0 ? (
          <FigureCards title={title} report={report} unit={unit} />
        ) : (
          <NearestEntries
            range={range}
            onGo={(nearest, moved) => goTo(period === "week" ? moved.last : nearest)}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
