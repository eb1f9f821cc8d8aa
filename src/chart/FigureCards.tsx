import type { Per24Hours } from "../diary/clinic/per24Hours";
import type { Stats } from "../diary/stats";
import type { VolumeUnit } from "../diary/units";
import { t } from "../i18n/t";
import { per24HourBasis, per24HourFigures } from "../report/dayFigures";
import { figuresOf, notesOf } from "../report/figures";
import { Section } from "../ui/Section";

import { FigureCard } from "./FigureCard";

export function Per24HoursCard({ means, unit }: { means: Per24Hours; unit: VolumeUnit }) {
  const { voids, daytime, overnight, voided, voidedOvernight, intake, leaks } = per24HourFigures(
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
          per24HourBasis(means),
          means.voidedOvernight.volumeMl === null ? t("days.overnightNeeds") : null,
        ]}
      />
    </Section>
  );
}

export function StatsCards({ stats, unit }: { stats: Stats; unit: VolumeUnit }) {
  const figures = figuresOf(stats, unit);
  const notes = notesOf(stats, unit);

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
