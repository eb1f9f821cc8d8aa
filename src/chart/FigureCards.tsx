import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import type { Per24Hours } from "../diary/clinic/per24Hours";
import { countDays } from "../diary/ranges";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { per24HourBasis, per24HourFigures } from "../report/dayFigures";
import { figuresOf, notesOf } from "../report/figures";
import type { RangeReport } from "../report/readRange";
import { Section } from "../ui/Section";

import { DayByDay } from "./DayByDay";
import { FigureCard } from "./FigureCard";
import { HourByHour } from "./HourByHour";

type Props = { report: RangeReport; unit: VolumeUnit };

/** The first card is in view under the chart. The others are not, so they are drawn after it. */
export function FigureCards({ title, report, unit }: Props & { title: string }) {
  return (
    <>
      <LeadingCard report={report} unit={unit} />
      <LaterCards report={useDeferredValue(report, null)} unit={unit} />
      <HourByHour title={title} report={report} unit={unit} />
    </>
  );
}

/** One date holds no whole day from morning to morning. */
function meansOf({ range, per24Hours }: RangeReport): Per24Hours | null {
  return countDays(range) > 1 ? per24Hours : null;
}

function LeadingCard({ report, unit }: Props) {
  const { t } = useTranslation();
  const means = meansOf(report);
  if (means) return <Per24HoursCard means={means} unit={unit} />;

  const card = <FrequencyCard report={report} unit={unit} />;
  return countDays(report.range) > 1 ? (
    <Section title={t("stats.allEntries")}>{card}</Section>
  ) : (
    card
  );
}

const LaterCards = memo(function LaterCards({
  report,
  unit,
}: {
  report: RangeReport | null;
  unit: VolumeUnit;
}) {
  const { t } = useTranslation();
  if (!report) return null;
  const dayByDay = countDays(report.range) > 1 && <DayByDay days={report.days} unit={unit} />;

  return meansOf(report) ? (
    <>
      {dayByDay}
      <Section title={t("stats.allEntries")}>
        <FrequencyCard report={report} unit={unit} />
        <TotalsCards report={report} unit={unit} />
      </Section>
    </>
  ) : (
    <>
      <TotalsCards report={report} unit={unit} />
      {dayByDay}
    </>
  );
});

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

function FrequencyCard({ report: { stats }, unit }: Props) {
  const locale = useLocale();
  const { voidsPerDay, daytime, night } = figuresOf(locale, stats, unit);
  const { basis, split } = notesOf(locale, stats, unit);

  return <FigureCard rows={[[voidsPerDay, daytime, night]]} notes={[basis, split]} />;
}

function TotalsCards({ report: { stats }, unit }: Props) {
  const locale = useLocale();
  const figures = figuresOf(locale, stats, unit);
  const notes = notesOf(locale, stats, unit);

  return (
    <>
      <FigureCard rows={[[figures.averageVoid, figures.largestVoid]]} />
      <FigureCard
        rows={[[figures.totalIntake, figures.totalVoided]]}
        notes={[notes.intakePerDay]}
      />
      <FigureCard
        rows={[[figures.leaks, figures.padChanges, figures.strongUrges]]}
        notes={[notes.activities]}
      />
    </>
  );
}
