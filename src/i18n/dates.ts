import type { Locale as DateNames } from "date-fns";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";

import { type LocalDay, type LocalTime, localTimeAt, toZonelessDate } from "../diary/localTime";
import type { NightWindow } from "../diary/night";
import { type DayRange, periodRange } from "../diary/ranges";

import type { Texts } from "./languages";

/** Whether the phone shows a 12-hour or a 24-hour clock. */
export type ClockStyle = 12 | 24;

type Patterns = Texts["dates"]["patterns"];
type ShortPattern = "short" | "weekdayShort";

export const MONTH_FIRST: Partial<Patterns> = {
  dayMonthYear: "MMMM d, y",
  short: "MMM d",
  shortYear: "MMM d, y",
  weekdayShort: "EEE, MMM d",
  weekdayShortYear: "EEE, MMM d, y",
  weekday: "EEEE, MMMM d",
  weekdayYear: "EEEE, MMMM d, y",
  numeric: "M/d/yy",
  sameMonthFrom: "MMMM d",
  sameMonthTo: "d, y",
  sameYearFrom: "MMMM d",
  sameYearTo: "MMMM d, y",
};

export function dateFormatters(t: TFunction, patterns: Patterns, names: DateNames) {
  function formatAs(pattern: keyof Patterns, time: LocalTime): string {
    return format(toZonelessDate(time), patterns[pattern], { locale: names });
  }

  function formatTime(time: LocalTime, clockStyle: ClockStyle): string {
    return formatAs(`time${clockStyle}`, time);
  }

  /** For a narrow column: 23:00 or 11:00pm */
  function formatShortTime(time: LocalTime, clockStyle: ClockStyle): string {
    return formatAs(clockStyle === 12 ? "shortTime12" : "time24", time);
  }

  /** An axis label: 06 or 6 AM */
  function formatHour(hour: number, clockStyle: ClockStyle): string {
    return formatAs(`hour${clockStyle}`, localTimeAt(0, hour * 60));
  }

  function formatMinuteOfDay(minute: number, clockStyle: ClockStyle): string {
    return formatTime(localTimeAt(0, minute), clockStyle);
  }

  function formatNight(night: NightWindow, clockStyle: ClockStyle): string {
    return t("dates.tightRange", {
      from: formatMinuteOfDay(night.nightStartMin, clockStyle),
      to: formatMinuteOfDay(night.nightEndMin, clockStyle),
    });
  }

  function formatDay(day: LocalDay, pattern: keyof Patterns): string {
    return formatAs(pattern, localTimeAt(day));
  }

  /** The date, with its year unless that is the present one. */
  function withOtherYear(day: LocalDay, today: LocalDay, pattern: ShortPattern): string {
    return formatDay(day, yearOf(day) === yearOf(today) ? pattern : `${pattern}Year`);
  }

  function formatRelativeDay(day: LocalDay, today: LocalDay, pattern: ShortPattern): string {
    if (day === today) return t("dates.today");
    if (day === today - 1) return t("dates.yesterday");
    return withOtherYear(day, today, pattern);
  }

  /** Says a shared month or year once: 1–7 January 2027 */
  function formatRange({ first, last }: DayRange): string {
    const ends = (from: keyof Patterns, to: keyof Patterns) => ({
      from: formatDay(first, from),
      to: formatDay(last, to),
    });
    if (first === last) return formatDay(first, "dayMonthYear");
    if (isInOneMonth({ first, last })) {
      return t("dates.tightRange", ends("sameMonthFrom", "sameMonthTo"));
    }
    return isInOneYear({ first, last })
      ? t("dates.range", ends("sameYearFrom", "sameYearTo"))
      : t("dates.range", ends("dayMonthYear", "dayMonthYear"));
  }

  /** Across two months it has their short names, to fit between the arrows: 28 Jan – 3 Feb */
  function formatWeek(week: DayRange, today: LocalDay): string {
    if (isInOneMonth(week)) return formatRange(week);
    return t("dates.range", {
      from: withOtherYear(week.first, today, "short"),
      to: withOtherYear(week.last, today, "short"),
    });
  }

  return {
    formatTime,
    formatShortTime,
    formatHour,
    formatMinuteOfDay,
    formatNight,
    formatDay,
    formatRelativeDay,
    formatRange,
    formatWeek,
  };
}

function isInOneMonth({ first, last }: DayRange): boolean {
  return last <= periodRange("month", first).last;
}

export function isInOneYear({ first, last }: DayRange): boolean {
  return yearOf(first) === yearOf(last);
}

function yearOf(day: LocalDay): number {
  return new Date(localTimeAt(day)).getUTCFullYear();
}
