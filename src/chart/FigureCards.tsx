import type { Per24Hours } from "../diary/clinic/per24Hours";
import type { Stats } from "../diary/stats";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { per24HourBasis, per24HourFigures } from "../report/dayFigures";
import { figuresOf, notesOf } from "../report/figures";
import { Section } from "../ui/Section";

import { FigureCard } from "./FigureCard";

export function Per24HoursCard({ means, unit }: { means: Per24Hours; unit: VolumeUnit }) {
  const locale = useLocale();
  const { t } = locale;
  const { voids, daytime, overnight, voided, voidedOvernight, intake, leaks } = per24HourFigures(
    locale,
    means,
    unit,
  );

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
          means.voidedOvernight.volumeMl === null ? t("days.overnightNeeds") : null,
        ]}
      />
    </Section>
  );
}

export function StatsCards({ stats, unit }: { stats: Stats; unit: VolumeUnit }) {
  const locale = useLocale();
  const figures = figuresOf(locale, stats, unit);
  const notes = notesOf(locale, stats, unit);

  return (
    <>
      <FigureCard
        rows={[[figures.voidsPerDay, figures.daytime, figures.night]]}
        notes={[notes.basis, notes.split]}
      />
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
