import { useTranslation } from "react-i18next";

import type { VolumeUnit } from "../diary/units";
import { ExportButton } from "../report/ExportButton";
import { NearestEntries } from "../report/NearestEntries";
import type { RangeReport } from "../report/readRange";
import { useReport } from "../report/useReport";
import { useDiaryEra } from "../store/OpenDiary";
import { useSettings } from "../store/usePreferences";
import { Screen, ScreenBody } from "../ui/Screen";
import { Section } from "../ui/Section";

import { ChartCard } from "./ChartCard";
import { DayByDay } from "./DayByDay";
import { Per24HoursCard, StatsCards } from "./FigureCards";
import { HourByHour } from "./HourByHour";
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
  const unit = useSettings().volumeUnit;
  const report = useReport(range, unit);
  const isOneDay = period === "day";
  const isEmpty = report.stats.daysWithEntries === 0;
  // One day's chart shows totals. A longer one shows averages, and says so.
  const title = t(isOneDay ? "chart.byHour" : "chart.byHourPerDay");
  const rangeToExport = isOneDay ? undefined : { ...range, last: Math.min(range.last, lastDay) };

  return (
    <Screen title={t("tabs.chart")} trailing={<ExportButton range={rangeToExport} />}>
      <ScreenBody>
        <RangeControls {...chartRange} />
        <ChartCard title={title} report={report} unit={unit} />
        {isEmpty ? (
          <NearestEntries
            range={range}
            onGo={(day, moved) => goTo(period === "week" ? moved.last : day)}
          />
        ) : (
          <>
            {isOneDay ? (
              <StatsCards stats={report.stats} unit={unit} />
            ) : (
              <ManyDays report={report} unit={unit} />
            )}
            <HourByHour title={title} report={report} unit={unit} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

function ManyDays({ report, unit }: { report: RangeReport; unit: VolumeUnit }) {
  const { t } = useTranslation();
  const { per24Hours, days, stats } = report;
  const allEntries = (
    <Section title={t("stats.allEntries")}>
      <StatsCards stats={stats} unit={unit} />
    </Section>
  );

  return (
    <>
      {per24Hours ? <Per24HoursCard means={per24Hours} unit={unit} /> : allEntries}
      <DayByDay days={days} unit={unit} />
      {per24Hours && allEntries}
    </>
  );
}
