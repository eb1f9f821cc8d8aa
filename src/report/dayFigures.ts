import { type ClinicDay, type DayPart, wasLogged } from "../diary/clinic/clinicDays";
import type { Per24Hours } from "../diary/clinic/per24Hours";
import type { VolumeTotal } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import type { Locale } from "../i18n/locale";

import type { Figure } from "./figures";

/** The figures per 24 hours in words. */
export function per24HourFigures(locale: Locale, means: Per24Hours, unit: VolumeUnit) {
  const { t, formatRate } = locale;
  return {
    voids: { title: t("days.voids"), value: formatRate(means.voids) },
    daytime: { title: t("stats.daytime"), value: formatRate(means.daytimeVoids) },
    overnight: { title: t("days.overnight"), value: formatRate(means.overnightVoids) },
    leaks: { title: t("stats.leaks"), value: formatRate(means.leaks) },
    intake: { title: t("days.intake"), ...atLeast(locale, means.intake, unit) },
    voided: { title: t("days.voided"), ...atLeast(locale, means.voided, unit) },
    voidedOvernight: {
      title: t("days.voidedOvernight"),
      ...atLeast(locale, means.voidedOvernight, unit),
    },
  } satisfies Record<string, Figure>;
}

/** 3 days and 3 nights logged in full */
export function per24HourBasis({ t }: Locale, { days, nights, areNightsFull }: Per24Hours): string {
  return t(areNightsFull ? "days.basis" : "days.basisNightsInPart", {
    days: t("counts.days", { count: days }),
    nights: t("counts.nights", { count: nights }),
  });
}

/** One day's figures. Those from a part that was not logged in full are in brackets. */
export function dayFigures(locale: Locale, day: ClinicDay, unit: VolumeUnit) {
  const { formatNumber } = locale;
  const { daytime, overnight } = day;
  const volume = (total: VolumeTotal, isFull: boolean) => {
    const figure = atLeast(locale, total, unit);
    return total.volumeMl === null
      ? figure
      : { ...figure, value: bracketUnless(isFull, figure.value) };
  };

  return {
    daytime: voidsIn(locale, daytime),
    overnight: voidsIn(locale, overnight),
    voided: volume(day.voided, daytime.isFull && overnight.isFull),
    voidedOvernight: volume(day.voidedOvernight, overnight.isFull),
    intake: volume(day.intake, daytime.isFull),
    leaks: bracketUnless(daytime.isFull, formatNumber(day.leaks)),
  };
}

function voidsIn({ t, formatNumber }: Locale, part: DayPart): string {
  return wasLogged(part) ? bracketUnless(part.isFull, formatNumber(part.voids)) : t("app.noValue");
}

function bracketUnless(isFull: boolean, value: string): string {
  return isFull ? value : `(${value})`;
}

/** A volume that leaves out an unmeasured entry carries a plus: 1,910+ */
function atLeast(
  locale: Locale,
  { volumeMl, measured, count }: VolumeTotal,
  unit: VolumeUnit,
): Pick<Figure, "value" | "unit"> {
  const { t, unitName, formatAmount } = locale;
  if (volumeMl === null) return { value: t("app.noValue") };
  const amount = formatAmount(volumeMl, unit);
  return { value: measured < count ? `${amount}+` : amount, unit: unitName(unit) };
}
