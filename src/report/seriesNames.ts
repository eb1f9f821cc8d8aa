import { countDays, type DayRange } from "../diary/ranges";
import { t } from "../i18n/t";

/** One day's chart shows totals. A longer one shows averages, and says so. */
export function seriesNames(range: DayRange) {
  const basis = countDays(range) === 1 ? "total" : "perDay";
  return {
    title: t(`chart.series.${basis}.title`),
    bars: t(`chart.series.${basis}.bars`),
    line: t(`chart.series.${basis}.line`),
  };
}
