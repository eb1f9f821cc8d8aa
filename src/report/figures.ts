import type { Stats } from "../diary/stats";
import { type VolumeTotal, volumeTotalsOf } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import { formatNumber, formatRate } from "../i18n/numbers";
import { t } from "../i18n/t";
import { formatAmount, formatMeasured, formatWithUnit, unitName } from "../i18n/volumes";

export type Figure = { title: string; value: string; unit?: string; note?: string };

/** Figures that are read side by side, and the lines that hold for them together. */
export type FigureGroup = { figures: Figure[]; notes?: string[] };

/** The stats in words, as Chart, the image and the PDF all show them. */
export function figuresOf(stats: Stats, unit: VolumeUnit) {
  return {
    frequency: frequency(stats),
    voidSizes: voidSizes(stats, unit),
    balance: balance(stats, unit),
    symptoms: symptoms(stats),
  };
}

/** A per-day figure never stands without its count and its divisor. */
function frequency(stats: Stats): FigureGroup {
  const rate = stats.daysCovered === 1 ? formatNumber : formatRate;
  const basis = {
    voids: t("counts.voids", { count: stats.voids }),
    days: t("counts.days", { count: stats.daysCovered }),
  };
  const hasGaps = stats.days.length < stats.daysCovered;

  return {
    figures: [
      { title: t("stats.voidsPerDay"), value: rate(stats.voidsPerDay) },
      { title: t("stats.daytime"), value: rate(stats.dayVoidsPerDay) },
      { title: t("stats.night"), value: rate(stats.nightVoidsPerDay) },
    ],
    notes: [
      hasGaps
        ? t("stats.overWithGaps", { ...basis, withEntries: formatNumber(stats.days.length) })
        : t("stats.over", basis),
      t("stats.split", {
        day: formatNumber(stats.dayVoids),
        night: formatNumber(stats.nightVoids),
      }),
    ],
  };
}

function voidSizes(stats: Stats, unit: VolumeUnit): FigureGroup {
  const measured = formatMeasured(stats.measuredVoids, stats.voids);
  return {
    figures: [
      { title: t("stats.averageVoid"), ...volume(stats.avgVoidMl, unit), note: measured },
      {
        title: t("stats.largestVoid"),
        ...volume(stats.maxVoidMl, unit),
        note: t("stats.ofMeasured"),
      },
    ],
  };
}

/** Each total says how many entries it holds, so that missing amounts do not read as a deficit. */
function balance(stats: Stats, unit: VolumeUnit): FigureGroup {
  const { intake, voided } = volumeTotalsOf(stats);
  const total = ({ volumeMl, measured, count }: VolumeTotal) => ({
    ...volume(volumeMl, unit),
    note: formatMeasured(measured, count),
  });
  const intakePerDay = t("stats.intakePerDay", {
    volume: formatWithUnit(stats.intakePerDayMl, unit),
    days: t("counts.days", { count: stats.daysCovered }),
  });

  return {
    figures: [
      { title: t("stats.totalIntake"), ...total(intake) },
      { title: t("stats.totalVoided"), ...total(voided) },
    ],
    notes: stats.measuredDrinks > 0 && stats.daysCovered > 1 ? [intakePerDay] : undefined,
  };
}

function symptoms(stats: Stats): FigureGroup {
  return {
    figures: [
      { title: t("stats.leaks"), value: formatNumber(stats.leaks) },
      { title: t("stats.padChanges"), value: formatNumber(stats.padChanges) },
      { title: t("stats.strongUrges"), value: formatNumber(stats.strongUrges) },
    ],
  };
}

function volume(volumeMl: number | null, unit: VolumeUnit): Pick<Figure, "value" | "unit"> {
  if (volumeMl === null) return { value: t("app.noValue") };
  return { value: formatAmount(volumeMl, unit), unit: unitName(unit) };
}

/** 237 mL */
export function valueWithUnit({ value, unit }: Figure): string {
  return unit ? t("units.volume", { amount: value, unit }) : value;
}
