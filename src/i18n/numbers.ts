import { roundToTenth } from "../diary/units";

const grouped = new Intl.NumberFormat("en-US", { maximumFractionDigits: 2 });

/** 4,660 or 0.25 */
export function formatNumber(value: number): string {
  return grouped.format(value);
}

/** A per-day figure, always with one decimal: 4.0 */
export function formatRate(value: number): string {
  return roundToTenth(value).toFixed(1);
}
