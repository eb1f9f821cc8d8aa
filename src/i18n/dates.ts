import { format } from "date-fns/format";

import { type LocalDay, type LocalTime, localTimeAt, toZonelessDate } from "../diary/localTime";
import type { NightWindow } from "../diary/night";
import type { DayRange } from "../diary/ranges";

import type en from "./locales/en.json";
import { t } from "./t";

/** Whether the phone shows a 12-hour or a 24-hour clock. */
export type ClockStyle = 12 | 24;

type Pattern = keyof typeof en.dates.patterns;

export function formatTime(time: LocalTime, clockStyle: ClockStyle): string {
  return formatAs(`time${clockStyle}`, time);
}

/** For a narrow column: 23:00 or 11:00pm */
export function formatShortTime(time: LocalTime, clockStyle: ClockStyle): string {
  return formatAs(clockStyle === 12 ? "shortTime12" : "time24", time);
}

/** An axis label: 06 or 6 AM */
export function formatHour(hour: number, clockStyle: ClockStyle): string {
  return formatAs(`hour${clockStyle}`, localTimeAt(0, hour * 60));
}

export function formatMinuteOfDay(minute: number, clockStyle: ClockStyle): string {
  return formatTime(localTimeAt(0, minute), clockStyle);
}

export function formatNight(night: NightWindow, clockStyle: ClockStyle): string {
  return t("dates.tightRange", {
    from: formatMinuteOfDay(night.nightStartMin, clockStyle),
    to: formatMinuteOfDay(night.nightEndMin, clockStyle),
  });
}

export function formatDay(day: LocalDay, pattern: Pattern): string {
  return formatAs(pattern, localTimeAt(day));
}

/** Today, Yesterday, or the date, with its year unless that is the present one. */
export function formatRelativeDay(
  day: LocalDay,
  today: LocalDay,
  pattern: "short" | "weekdayShort",
): string {
  if (day === today) return t("dates.today");
  if (day === today - 1) return t("dates.yesterday");
  return formatDay(day, yearOf(day) === yearOf(today) ? pattern : `${pattern}Year`);
}

/** Says a shared month or year once: 1–7 January 2027 */
export function formatRange({ first, last }: DayRange): string {
  const to = formatDay(last, "dayMonthYear");
  if (first === last) return to;
  if (formatDay(first, "monthYear") === formatDay(last, "monthYear")) {
    return t("dates.tightRange", { from: formatDay(first, "day"), to });
  }
  const from = formatDay(first, isInOneYear({ first, last }) ? "dayMonth" : "dayMonthYear");
  return t("dates.range", { from, to });
}

export function isInOneYear({ first, last }: DayRange): boolean {
  return yearOf(first) === yearOf(last);
}

function formatAs(pattern: Pattern, time: LocalTime): string {
  return format(toZonelessDate(time), t(`dates.patterns.${pattern}`));
}

function yearOf(day: LocalDay): number {
  return new Date(localTimeAt(day)).getUTCFullYear();
}
