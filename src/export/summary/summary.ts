import type { ClinicDay } from "../../diary/clinic/clinicDays";
import type { Per24Hours } from "../../diary/clinic/per24Hours";
import { trendOf } from "../../diary/clinic/trend";
import { type EntryFacts } from "../../diary/entry";
import { localDayOf, localTimeOf } from "../../diary/localTime";
import { givesFigures, type Stats } from "../../diary/stats";
import { type ClockStyle, isInOneYear } from "../../i18n/dates";
import type { Locale } from "../../i18n/locale";
import { per24HourBasis, per24HourFigures } from "../../report/dayFigures";
import {
  describeActivities,
  type Figure,
  frequencyFigures,
  totalFigures,
} from "../../report/figures";
import { hourlyPlot } from "../../report/plot/hourlyPlot";
import type { Plot } from "../../report/plot/plot";
import { trendPlot } from "../../report/plot/trendPlot";
import type { RangeReport } from "../../report/readRange";

import { dayTable, type DayTable } from "./dayTable";

const MOST_DAY_ROWS = 8;

export type PageOptions = { patientName: string | null; clockStyle: ClockStyle };

/** What a section has is drawn in this order. */
export type SummarySection = {
  title: string;
  aside?: string;
  /** The figures that a clinician looks for first, which are drawn larger. */
  isLeading?: boolean;
  figureRows?: Figure[][];
  table?: DayTable;
  plot?: Plot;
  notes?: string[];
};

export type Summary = ReturnType<typeof summaryOf>;

/** All that the summary says, in the image and on the PDF's first page alike. */
export function summaryOf(
  locale: Locale,
  report: RangeReport,
  { patientName, clockStyle }: PageOptions,
) {
  const { t, formatRange } = locale;
  return {
    title: t("summary.title"),
    patientName,
    subtitle: t("summary.subtitle", {
      range: formatRange(report.range),
      count: report.stats.daysWithEntries,
    }),
    extent: firstAndLast(locale, report, clockStyle),
    sections: sectionsOf(locale, report, clockStyle),
    footer: [t("summary.urgencyKey"), t("summary.disclaimer")],
  };
}

/** By instant: after a flight across the date line, the last entry can have the earlier date. */
function firstAndLast(
  locale: Locale,
  { range, entries }: RangeReport,
  clockStyle: ClockStyle,
): string {
  const { t, formatTime, formatDay } = locale;
  const first = entries.find(givesFigures);
  const last = entries.findLast(givesFigures);
  const when = (entry: EntryFacts) =>
    t("dates.dayAndTime", {
      day: formatDay(localDayOf(entry), isInOneYear(range) ? "short" : "shortYear"),
      time: formatTime(localTimeOf(entry), clockStyle),
    });
  return first && last
    ? t("summary.firstAndLast", { first: when(first), last: when(last) })
    : t("chart.empty");
}

function sectionsOf(locale: Locale, report: RangeReport, clockStyle: ClockStyle): SummarySection[] {
  const { days, per24Hours, stats } = report;
  if (stats.daysWithEntries === 0) return [byHour(locale, report, clockStyle)];

  const byDay =
    days.length > MOST_DAY_ROWS ? dayBars(locale, days) : dayRows(locale, days, clockStyle);
  return per24Hours
    ? [
        per24HourSection(locale, per24Hours),
        byDay,
        byHour(locale, report, clockStyle),
        allEntries(locale, stats),
      ]
    : [
        { ...allEntries(locale, stats), isLeading: true },
        byHour(locale, report, clockStyle),
        byDay,
      ];
}

function per24HourSection(locale: Locale, means: Per24Hours): SummarySection {
  const { t } = locale;
  const { voids, daytime, overnight, leaks, intake, voided, voidedOvernight } = per24HourFigures(
    locale,
    means,
    "ml",
  );
  return {
    title: t("days.per24Hours"),
    aside: per24HourBasis(locale, means),
    isLeading: true,
    figureRows: [
      [voids, daytime, overnight, leaks],
      [intake, voided, voidedOvernight],
    ],
  };
}

function dayRows(locale: Locale, days: ClinicDay[], clockStyle: ClockStyle): SummarySection {
  const { t } = locale;
  return {
    title: t("summary.byDay"),
    aside: t("days.morningToMorning"),
    table: dayTable(locale, days, clockStyle),
    notes: [t("summary.rowsKey")],
  };
}

function dayBars(locale: Locale, days: ClinicDay[]): SummarySection {
  const { t } = locale;
  const trend = trendOf(days);
  const heading =
    trend.period === "day"
      ? { title: t("summary.byDay"), aside: t("days.morningToMorning") }
      : { title: t("summary.byMonth"), aside: t("summary.monthAverage") };
  return { ...heading, plot: trendPlot(locale, trend), notes: [t("summary.barsKey")] };
}

function byHour(locale: Locale, report: RangeReport, clockStyle: ClockStyle): SummarySection {
  const { t } = locale;
  const count = report.stats.daysCovered;
  return {
    title: t("summary.byHour"),
    aside: count > 1 ? t("summary.hourAverage", { count }) : undefined,
    plot: hourlyPlot(locale, report, { intakeUnit: "ml", clockStyle, isTextLarge: false }),
  };
}

function allEntries(locale: Locale, stats: Stats): SummarySection {
  const { t } = locale;
  const { voidsPerDay, daytime, night, basis } = frequencyFigures(locale, stats);
  const figures = totalFigures(locale, stats, "ml");
  const activities = describeActivities(locale, stats);
  const note = t("stats.split", { day: daytime.value, night: night.value });
  return {
    title: t("stats.allEntries"),
    aside: basis,
    figureRows: [
      [{ ...voidsPerDay, note }, figures.averageVoid, figures.largestVoid],
      [figures.totalIntake, figures.totalVoided, figures.intakePerDay],
      [figures.leaks, figures.padChanges, figures.strongUrges],
    ],
    notes: activities ? [activities] : [],
  };
}
