import { fromMl, type VolumeUnit } from "../diary/units";

import { formatNumber } from "./numbers";
import { t } from "./t";

export function unitName(unit: VolumeUnit): string {
  return t(`units.names.${unit}`);
}

/** The number alone: 1,700 or 57.5 */
export function formatAmount(volumeMl: number, unit: VolumeUnit): string {
  return formatNumber(fromMl(volumeMl, unit));
}

/** 1,700 mL, or a dash where nothing was measured. */
export function formatWithUnit(volumeMl: number | null, unit: VolumeUnit): string {
  if (volumeMl === null) return t("app.noValue");
  return t("units.volume", { amount: formatAmount(volumeMl, unit), unit: unitName(unit) });
}

/** 19 of 23 measured */
export function formatMeasured(measured: number, total: number): string {
  if (total === 0) return t("stats.noneLogged");
  return t("stats.measured", { measured: formatNumber(measured), total: formatNumber(total) });
}
