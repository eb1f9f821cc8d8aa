import { ACTIVITIES } from "../diary/entry";
import type { Stats } from "../diary/stats";
import { type VolumeTotal, volumeTotalsOf } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import type { Locale } from "../i18n/locale";

export type Figure = { title: string; value: string; unit?: string; note?: string };

/** The figures by calendar day in words, as Chart, the image and the PDF all show them. */
export function figuresOf(locale: Locale, stats: Stats, unit: VolumeUnit) {
  const { t, formatNumber, formatRate, formatMeasured } = locale;
  const rate = stats.daysCovered === 1 ? formatNumber : formatRate;
  const { intake, voided } = volumeTotalsOf(stats);
  // Each total says how many entries it holds, so that missing amounts do not read as a deficit.
  const measured = ({ measured, count }: VolumeTotal) => formatMeasured(measured, count);

  return {
    voidsPerDay: { title: t("stats.voidsPerDay"), value: rate(stats.voidsPerDay) },
    daytime: { title: t("stats.daytime"), value: rate(stats.dayVoidsPerDay) },
    night: { title: t("stats.night"), value: rate(stats.nightVoidsPerDay) },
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

/** The lines under those figures. A per-day figure never stands without its count and its divisor. */
export function notesOf(locale: Locale, stats: Stats, unit: VolumeUnit) {
  const { t, formatNumber, formatWithUnit } = locale;
  const voids = t("counts.voids", { count: stats.voids });
  const count = stats.daysCovered;
  const hasGaps = stats.daysWithEntries < stats.daysCovered;
  const hasIntakePerDay = stats.measuredDrinks > 0 && stats.daysCovered > 1;

  return {
    basis: hasGaps
      ? t("stats.overWithGaps", { voids, count, withEntries: formatNumber(stats.daysWithEntries) })
      : t("stats.over", { voids, count }),
    split: t("stats.split", {
      day: formatNumber(stats.dayVoids),
      night: formatNumber(stats.nightVoids),
    }),
    intakePerDay: hasIntakePerDay
      ? t("stats.intakeOver", { volume: formatWithUnit(stats.intakePerDayMl, unit), count })
      : null,
    activities: activities(locale, stats),
  };
}

/** An urgency that was never answered is not an urgency below 3. */
function strongUrges({ t, formatNumber }: Locale, { strongUrges, ratedUrges }: Stats): Figure {
  const title = t("stats.strongUrges");
  return ratedUrges === 0
    ? { title, value: t("app.noValue"), note: t("stats.notRecorded") }
    : { title, value: formatNumber(strongUrges), note: t("stats.ofRated", { count: ratedUrges }) };
}

function activities({ t }: Locale, { leaksByActivity }: Stats): string | null {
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
