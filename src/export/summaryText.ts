import type { DiaryDay } from "../diary/days";
import { type Entry, URGENCIES } from "../diary/entry";
import { dayOf, localTimeOf } from "../diary/localTime";
import type { Stats } from "../diary/stats";
import { type VolumeTotal, volumeTotalsOf } from "../diary/totals";
import {
  type ClockStyle,
  formatDay,
  formatNight,
  formatRange,
  formatTime,
  isInOneYear,
} from "../i18n/dates";
import { formatNumber } from "../i18n/numbers";
import { t } from "../i18n/t";
import { type FigureGroup, figuresOf } from "../report/figures";
import type { RangeReport } from "../report/readRange";

const MAX_DAY_ROWS = 7;

/** What the summary says around its chart, in the image and in the PDF alike. */
export function summaryText({ range, night, stats }: RangeReport, clockStyle: ClockStyle) {
  const first = stats.days[0]?.entries[0];
  const last = stats.days.at(-1)?.entries.at(-1);
  const when = (entry: Entry) => {
    const time = localTimeOf(entry);
    return `${formatDay(dayOf(time), isInOneYear(range) ? "short" : "shortYear")} ${formatTime(time, clockStyle)}`;
  };
  const extent =
    first && last
      ? t("summary.firstAndLast", { first: when(first), last: when(last) })
      : t("chart.empty");
  const fitsDayRows = stats.daysCovered <= MAX_DAY_ROWS;

  return {
    title: t("summary.title"),
    subtitle: t("summary.subtitle", {
      range: formatRange(range),
      days: t("counts.days", { count: stats.days.length }),
    }),
    extent,
    night: t("summary.night", { night: formatNight(night, clockStyle) }),
    dayTable: fitsDayRows ? dayTable(stats) : null,
    fewestAndMost: fitsDayRows ? null : fewestAndMost(stats.days),
    figureGroups: stats.days.length > 0 ? figureGroups(stats) : [],
    disclaimer: t("summary.disclaimer"),
  };
}

/** Chart's figures, with the words for each urgency, which a clinician has not seen in the app. */
function figureGroups(stats: Stats): FigureGroup[] {
  const { frequency, voidSizes, balance, symptoms } = figuresOf(stats, "ml");
  const levels = URGENCIES.map((level) => `${level} ${t(`entry.urgencies.${level}`)}`).join(", ");
  return [
    frequency,
    voidSizes,
    balance,
    { ...symptoms, notes: [t("summary.urgencyKey", { levels })] },
  ];
}

export type DayTable = { header: string[]; rows: string[][]; key: string };

/** A row for each day covered. A 72-hour diary touches four dates, which its averages hide. */
function dayTable({ days, daysCovered }: Stats): DayTable | null {
  const firstDay = days[0]?.day;
  if (firstDay === undefined) return null;

  const columns = [
    t("stats.daytime"),
    t("stats.night"),
    t("summary.voidedMl"),
    t("summary.intakeMl"),
    t("stats.leaks"),
  ];
  const rows = Array.from({ length: daysCovered }, (_, index) => {
    const logged = days.find(({ day }) => day === firstDay + index);
    const cells = logged ? dayCells(logged) : columns.map(() => t("app.noValue"));
    return [formatDay(firstDay + index, "weekdayDay"), ...cells];
  });
  return { header: [t("summary.date"), ...columns], rows, key: t("summary.partlyKey") };
}

function dayCells({ totals }: DiaryDay): string[] {
  const { voided, intake } = volumeTotalsOf(totals);
  return [
    formatNumber(totals.dayVoids),
    formatNumber(totals.nightVoids),
    volumeCell(voided),
    volumeCell(intake),
    formatNumber(totals.leaks),
  ];
}

function volumeCell({ volumeMl, measured, count }: VolumeTotal): string {
  const amount = volumeMl === null ? t("app.noValue") : formatNumber(volumeMl);
  return measured < count ? t("summary.partly", { amount, measured, total: count }) : amount;
}

/** A day without entries was not logged, so it does not count as a day without voids. */
function fewestAndMost(days: DiaryDay[]): string {
  const counts = days.map(({ totals }) => totals.voids).sort((a, b) => a - b);
  return t("summary.fewestAndMost", { fewest: counts[0], most: counts.at(-1) });
}
