import { countDays, type DayRange } from "../diary/ranges";
import type { Locale } from "../i18n/locale";

/** One day's chart shows totals. A longer one shows averages, and says so. */
export function byHourTitle({ t }: Locale, range: DayRange): string {
  return t(countDays(range) === 1 ? "chart.byHour" : "chart.byHourPerDay");
}
