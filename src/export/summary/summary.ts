import type { ClinicDay } from "../../diary/clinic/clinicDays";
import type { Per24Hours } from "../../diary/clinic/per24Hours";
import { trendOf } from "../../diary/clinic/trend";
import { entryDay } from "../../diary/days";
import { type Entry, isMark } from "../../diary/entry";
import { localTimeOf } from "../../diary/localTime";
import type { Stats } from "../../diary/stats";
import { type ClockStyle, formatDay, formatRange, formatTime, isInOneYear } from "../../i18n/dates";
import { t } from "../../i18n/t";
import { per24HourBasis, per24HourFigures } from "../../report/dayFigures";
import { type Figure, figuresOf, notesOf } from "../../report/figures";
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
export function summaryOf(report: RangeReport, { patientName, clockStyle }: PageOptions) {
  return {
    title: t("summary.title"),
    patientName,
    subtitle: t("summary.subtitle", {
      range: formatRange(report.range),
      count: report.stats.daysWithEntries,
    }),
    extent: firstAndLast(report, clockStyle),
    sections: sectionsOf(report, clockStyle),
    footer: [t("summary.urgencyKey"), t("summary.disclaimer")],
  };
}

/** By instant: after a flight across the date line, the last entry can have the earlier date. */
function firstAndLast({ range, entries }: RangeReport, clockStyle: ClockStyle): string {
  const first = entries.find((entry) => !isMark(entry));
  const last = entries.findLast((entry) => !isMark(entry));
  const when = (entry: Entry) =>
    t("dates.dayAndTime", {
      day: formatDay(entryDay(entry), isInOneYear(range) ? "short" : "shortYear"),
      time: formatTime(localTimeOf(entry), clockStyle),
    });
  return first && last
    ? t("summary.firstAndLast", { first: when(first), last: when(last) })
    : t("chart.empty");
}

function sectionsOf(report: RangeReport, clockStyle: ClockStyle): SummarySection[] {
  const { days, per24Hours, stats } = report;
  if (stats.daysWithEntries === 0) return [byHour(report, clockStyle)];

  const byDay = days.length > MOST_DAY_ROWS ? dayBars(days) : dayRows(days, clockStyle);
  return per24Hours
    ? [per24HourSection(per24Hours), byDay, byHour(report, clockStyle), allEntries(stats)]
    : [{ ...allEntries(stats), isLeading: true }, byHour(report, clockStyle), byDay];
}

function per24HourSection(means: Per24Hours): SummarySection {
  const { voids, daytime, overnight, leaks, intake, voided, voidedOvernight } = per24HourFigures(
    means,
    "ml",
  );
  return {
    title: t("days.per24Hours"),
    aside: per24HourBasis(means),
    isLeading: true,
    figureRows: [
      [voids, daytime, overnight, leaks],
      [intake, voided, voidedOvernight],
    ],
  };
}

function dayRows(days: ClinicDay[], clockStyle: ClockStyle): SummarySection {
  return {
    title: t("summary.byDay"),
    aside: t("days.morningToMorning"),
    table: dayTable(days, clockStyle),
    notes: [t("summary.rowsKey")],
  };
}

function dayBars(days: ClinicDay[]): SummarySection {
  const trend = trendOf(days);
  const heading =
    trend.period === "day"
      ? { title: t("summary.byDay"), aside: t("days.morningToMorning") }
      : { title: t("summary.byMonth"), aside: t("summary.monthAverage") };
  return { ...heading, plot: trendPlot(trend), notes: [t("summary.barsKey")] };
}

function byHour(report: RangeReport, clockStyle: ClockStyle): SummarySection {
  const count = report.stats.daysCovered;
  return {
    title: t("summary.byHour"),
    aside: count > 1 ? t("summary.hourAverage", { count }) : undefined,
    plot: hourlyPlot(report, {
      intakeUnit: "ml",
      clockStyle,
      hoursPerLabel: clockStyle === 12 ? 6 : 3,
    }),
  };
}

function allEntries(stats: Stats): SummarySection {
  const figures = figuresOf(stats, "ml");
  const { basis, activities } = notesOf(stats, "ml");
  const note = t("stats.split", { day: figures.daytime.value, night: figures.night.value });
  return {
    title: t("stats.allEntries"),
    aside: basis,
    figureRows: [
      [{ ...figures.voidsPerDay, note }, figures.averageVoid, figures.largestVoid],
      [figures.totalIntake, figures.totalVoided, figures.intakePerDay],
      [figures.leaks, figures.padChanges, figures.strongUrges],
    ],
    notes: activities ? [activities] : [],
  };
}
