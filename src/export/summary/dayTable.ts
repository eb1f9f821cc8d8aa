import type { ClinicDay } from "../../diary/clinic/clinicDays";
import type { Night } from "../../diary/clinic/nights";
import { countDays, type DayRange } from "../../diary/ranges";
import { type ClockStyle, isInOneYear } from "../../i18n/dates";
import type { Locale } from "../../i18n/locale";
import { dayFigures } from "../../report/dayFigures";

type DayColumn = { title: string; cells: string[] };

/** Columns in groups. A group of words has no title and is set to the left, figures to the right. */
export type DayTable = { title?: string; isWords?: boolean; columns: DayColumn[] }[];

/** A row for each day that has entries. */
export function dayTable(locale: Locale, days: ClinicDay[], clockStyle: ClockStyle): DayTable {
  const { t, formatDay } = locale;
  const figures = days.map((day) => dayFigures(locale, day, "ml"));
  const pattern = datePattern({ first: days[0]?.date ?? 0, last: days.at(-1)?.date ?? 0 });
  const date = {
    title: t("summary.columns.date"),
    cells: days.map((day) => formatDay(day.date, pattern)),
  };
  const inBed = {
    title: t("summary.columns.inBed"),
    cells: days.map(({ night }) => timeInBed(locale, night, clockStyle)),
  };
  const hasMarks = days.some(({ night }) => night.hasBedMark || night.hasUpMark);

  return [
    { isWords: true, columns: hasMarks ? [date, inBed] : [date] },
    {
      title: t("summary.columns.voids"),
      columns: [
        { title: t("summary.columns.daytime"), cells: figures.map((day) => day.daytime) },
        { title: t("summary.columns.overnight"), cells: figures.map((day) => day.overnight) },
      ],
    },
    {
      title: t("summary.columns.voided"),
      columns: [
        { title: t("summary.columns.wholeDay"), cells: figures.map((day) => day.voided.value) },
        {
          title: t("summary.columns.overnight"),
          cells: figures.map((day) => day.voidedOvernight.value),
        },
      ],
    },
    {
      columns: [
        { title: t("summary.columns.intake"), cells: figures.map((day) => day.intake.value) },
        { title: t("summary.columns.leaks"), cells: figures.map((day) => day.leaks) },
      ],
    },
  ];
}

/** The shortest that still tells the days apart. */
function datePattern(dates: DayRange) {
  if (countDays(dates) <= 28) return "weekdayDay";
  return isInOneYear(dates) ? "short" : "numeric";
}

/** Only what the user marked. The night window's end is no time of getting up. */
function timeInBed(
  { t, formatShortTime }: Locale,
  { start, end, hasBedMark, hasUpMark }: Night,
  clockStyle: ClockStyle,
): string {
  const from = formatShortTime(start, clockStyle);
  const to = formatShortTime(end, clockStyle);
  if (hasBedMark && hasUpMark) return t("dates.tightRange", { from, to });
  if (hasBedMark) return t("summary.inBedFrom", { time: from });
  return hasUpMark ? t("summary.inBedUntil", { time: to }) : t("app.noValue");
}
