import { useCallback } from "react";

import { t } from "../i18n/t";
import { useDiaryRead, useSettings } from "../services/useDiaryRead";
import { ExportButton } from "../ui/ExportButton";
import { Screen, ScreenBody } from "../ui/Screen";

import { ChartCard } from "./ChartCard";
import { FigureCard } from "./FigureCard";
import { figuresOf } from "./figures";
import { HourByHour } from "./HourByHour";
import { RangeControls } from "./RangeControls";
import { readRange } from "./readRange";
import { useChartRange } from "./useChartRange";

export function ChartScreen() {
  const chartRange = useChartRange();
  const { range } = chartRange;
  const report = useDiaryRead(useCallback((diary) => readRange(diary, range), [range]));
  const unit = useSettings().volumeUnit;

  return (
    <Screen title={t("tabs.chart")} trailing={<ExportButton />}>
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
