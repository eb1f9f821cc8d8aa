import { memo } from "react";

import type { Per24Hours } from "../diary/clinic/per24Hours";
import { countDays } from "../diary/ranges";
import type { Stats } from "../diary/stats";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { per24HourBasis, per24HourFigures } from "../report/dayFigures";
import { describeActivities, frequencyFigures, totalFigures } from "../report/figures";
import type { RangeReport } from "../report/readRange";
import { DrawnNext } from "../ui/DrawnNext";
import { Section } from "../ui/Section";

import { DayByDay } from "./DayByDay";
import { FigureCard } from "./FigureCard";

type Props = { report: RangeReport; unit: VolumeUnit };

/** The section that starts in view under the chart. */
export const FirstCards = memo(function FirstCards({ report, unit }: Props) {
  const means = meansOf(report);
  return means ? (
    <Per24HoursCard means={means} unit={unit} />
  ) : (
    <AllEntries report={report} unit={unit} />
  );
});

/** The cards that the user must scroll to. */
export const LaterCards = memo(function LaterCards({ report, unit }: Props) {
  return (
    <>
      {countDays(report.range) > 1 && <DayByDay days={report.days} unit={unit} />}
      {meansOf(report) && <AllEntries report={report} unit={unit} />}
    </>
  );
});

/** Day is a calendar date, so its own counts lead and it shows no means. */
function meansOf({ range, per24Hours }: RangeReport): Per24Hours | null {
  return countDays(range) > 1 ? per24Hours : null;
}

function AllEntries({ report, unit }: Props) {
  const { t } = useLocale();
  const cards = (
    <>
      <FrequencyCard stats={report.stats} />
      <TotalsCards report={report} unit={unit} />
    </>
  );
  return countDays(report.range) > 1 ? (
    <Section title={t("stats.allEntries")}>{cards}</Section>
  ) : (
    cards
  );
}

function Per24HoursCard({ means, unit }: { means: Per24Hours; unit: VolumeUnit }) {
  const locale = useLocale();
  const { t } = locale;
  const { voids, daytime, overnight, voided, voidedOvernight, intake, leaks } = per24HourFigures(
    locale,
    means,
    unit,
  );
  const lacksOvernightVolume = means.voidedOvernight.volumeMl === null;

  return (
    <Section title={t("days.per24Hours")}>
      <FigureCard
        rows={[
          [voids, daytime, overnight],
          [voided, voidedOvernight],
          [intake, leaks],
        ]}
        notes={[
          per24HourBasis(locale, means),
          lacksOvernightVolume ? t("days.overnightNeeds") : null,
        ]}
      />
    </Section>
  );
}

function FrequencyCard({ stats }: { stats: Stats }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { voidsPerDay, daytime, night, basis } = frequencyFigures(locale, stats);
  const split = t("stats.split", {
    day: formatNumber(stats.dayVoids),
    night: formatNumber(stats.nightVoids),
  });

  return <FigureCard rows={[[voidsPerDay, daytime, night]]} notes={[basis, split]} />;
}

function TotalsCards({ report: { stats }, unit }: Props) {
  const locale = useLocale();
  const { t, formatWithUnit } = locale;
  const figures = totalFigures(locale, stats, unit);
  const count = stats.daysCovered;
  const intakePerDay =
    stats.measuredDrinks > 0 && count > 1
      ? t("stats.intakeOver", { volume: formatWithUnit(stats.intakePerDayMl, unit), count })
      : null;

  return (
    <>
      <FigureCard rows={[[figures.averageVoid, figures.largestVoid]]} />
      <DrawnNext>
        <FigureCard rows={[[figures.totalIntake, figures.totalVoided]]} notes={[intakePerDay]} />
        <FigureCard
          rows={[[figures.leaks, figures.padChanges, figures.strongUrges]]}
          notes={[describeActivities(locale, stats)]}
        />
      </DrawnNext>
    </>
  );
}
