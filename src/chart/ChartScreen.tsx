import { PERIODS } from "../diary/ranges";
import { useLocale } from "../i18n/LocaleProvider";
import { ExportButton } from "../report/ExportButton";
import { useDiaryEra } from "../store/OpenDiary";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { Screen, ScreenBody } from "../ui/Screen";

import { PeriodReport } from "./PeriodReport";
import { RangeControls } from "./RangeControls";
import { useChartRange } from "./useChartRange";
import { useSwitch } from "./useSwitch";

export function ChartScreen() {
  // After Delete all, Chart starts again from today.
  return <Chart key={useDiaryEra().era} />;
}

function Chart() {
  const { t } = useLocale();
  const diary = useDiaryRevision();
  const intake = useSwitch(true);
  const hourByHour = useSwitch(false);
  const chartRange = useChartRange(diary);
  const { period, day, range, lastDay, goTo } = chartRange;
  const rangeToExport =
    period === "day" ? undefined : { ...range, last: Math.min(range.last, lastDay) };

  return (
    <Screen title={t("tabs.chart")} trailing={<ExportButton range={rangeToExport} />}>
      <ScreenBody>
        <RangeControls {...chartRange} />
        {PERIODS.map((each) => (
          <PeriodReport
            key={each}
            diary={diary}
            period={each}
            day={day}
            intake={intake}
            hourByHour={hourByHour}
            isShown={each === period}
            onGo={goTo}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}
