import { ACTIVITIES } from "../diary/entry";
import type { Stats } from "../diary/stats";
import { type VolumeTotal, volumeTotalsOf } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import type { Locale } from "../i18n/locale";

export type Figure = { title: string; value: string; unit?: string; note?: string };

/** Voids per calendar day in words. Such a figure never stands without its count and its divisor. */
export function frequencyFigures({ t, formatNumber, formatRate }: Locale, stats: Stats) {
  const rate = stats.daysCovered === 1 ? formatNumber : formatRate;
  const voids = t("counts.voids", { count: stats.voids });
  const count = stats.daysCovered;
  const hasGaps = stats.daysWithEntries < stats.daysCovered;

  return {
    voidsPerDay: { title: t("stats.voidsPerDay"), value: rate(stats.voidsPerDay) },
    daytime: { title: t("stats.daytime"), value: rate(stats.dayVoidsPerDay) },
    night: { title: t("stats.night"), value: rate(stats.nightVoidsPerDay) },
    basis: hasGaps
      ? t("stats.overWithGaps", { voids, count, withEntries: formatNumber(stats.daysWithEntries) })
      : t("stats.over", { voids, count }),
  };
}

/** The volumes and the symptoms in words, as Chart, the image and the PDF all show them. */
export function totalFigures(locale: Locale, stats: Stats, unit: VolumeUnit) {
  const { t, formatNumber, formatMeasured } = locale;
  const { intake, voided } = volumeTotalsOf(stats);
  // Each total says how many entries it holds, so that missing amounts do not read as a deficit.
  const measured = ({ measured, count }: VolumeTotal) => formatMeasured(measured, count);

  return {
    averageVoid: {
      title: t("stats.averageVoid"),
      ...volume(locale, stats.avgVoidMl, unit),
      note: measured(voided),
    },
    largestVoid: {
      title: t("stats.largestVoid"),
      ...volume(locale, stats.maxVoidMl, unit),
      note: t("stats.ofMeasured"),
    },
    totalIntake: {
      title: t("stats.totalIntake"),
      ...volume(locale, intake.volumeMl, unit),
      note: measured(intake),
    },
    totalVoided: {
      title: t("stats.totalVoided"),
      ...volume(locale, voided.volumeMl, unit),
      note: measured(voided),
    },
    intakePerDay: {
      title: t("stats.intakePerDay"),
      ...volume(locale, intake.volumeMl === null ? null : stats.intakePerDayMl, unit),
    },
    leaks: { title: t("stats.leaks"), value: formatNumber(stats.leaks) },
    padChanges: { title: t("stats.padChanges"), value: formatNumber(stats.padChanges) },
    strongUrges: strongUrges(locale, stats),
  } satisfies Record<string, Figure>;
}

/** An urgency that was never answered is not an urgency below 3. */
function strongUrges({ t, formatNumber }: Locale, { strongUrges, ratedUrges }: Stats): Figure {
  const title = t("stats.strongUrges");
  return ratedUrges === 0
    ? { title, value: t("app.noValue"), note: t("stats.notRecorded") }
    : { title, value: formatNumber(strongUrges), note: t("stats.ofRated", { count: ratedUrges }) };
}

/** What the user was doing at the leaks, if they said. */
export function describeActivities({ t }: Locale, { leaksByActivity }: Stats): string | null {
  const counts = ACTIVITIES.filter((activity) => leaksByActivity[activity] > 0).map((activity) =>
    t("stats.leaksAt", {
      activity: t(`entry.activities.${activity}`),
      leaks: t("counts.leaks", { count: leaksByActivity[activity] }),
    }),
  );
  return counts.length > 0 ? counts.join(" · ") : null;
}

function volume(
  locale: Locale,
  volumeMl: number | null,
  unit: VolumeUnit,
): Pick<Figure, "value" | "unit"> {
  const { t, unitName, formatAmount } = locale;
  if (volumeMl === null) return { value: t("app.noValue") };
  return { value: formatAmount(volumeMl, unit), unit: unitName(unit) };
}

/** 237 mL */
export function valueWithUnit(
  { t }: Locale,
  { value, unit }: Pick<Figure, "value" | "unit">,
): string {
  return unit ? t("units.volume", { amount: value, unit }) : value;
}
