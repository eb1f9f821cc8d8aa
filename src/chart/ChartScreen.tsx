import { t } from "../i18n/t";
import { ExportButton } from "../report/ExportButton";
import { figuresOf } from "../report/figures";
import { useReport } from "../report/useReport";
import { useSettings } from "../store/usePreferences";
import { Screen, ScreenBody } from "../ui/Screen";

import { ChartCard } from "./ChartCard";
import { FigureCard } from "./FigureCard";
import { HourByHour } from "./HourByHour";
import { RangeControls } from "./RangeControls";
import { useChartRange } from "./useChartRange";

export function ChartScreen() {
  const chartRange = useChartRange();
  const { range, lastDay } = chartRange;
  const report = useReport(range);
  const unit = useSettings().volumeUnit;

  return (
    <Screen
      title={t("tabs.chart")}
      trailing={<ExportButton range={{ ...range, last: Math.min(range.last, lastDay) }} />}
    >
      <ScreenBody>
        <RangeControls {...chartRange} />
        <ChartCard report={report} unit={unit} />
        {report.entries.length > 0 && (
          <>
            {Object.entries(figuresOf(report.stats, unit)).map(([name, group]) => (
              <FigureCard key={name} group={group} />
            ))}
            <HourByHour report={report} unit={unit} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
