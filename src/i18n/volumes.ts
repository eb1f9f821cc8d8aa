import type { TFunction } from "i18next";

import { fromMl, type VolumeUnit } from "../diary/units";

export function volumeFormatters(t: TFunction, formatNumber: (value: number) => string) {
  function unitName(unit: VolumeUnit): string {
    return t(`units.names.${unit}`);
  }

  /** The number alone: 1,700 or 57.5 */
  function formatAmount(volumeMl: number, unit: VolumeUnit): string {
    return formatNumber(fromMl(volumeMl, unit));
  }

  /** 1,700 mL, or a dash where nothing was measured. */
  function formatWithUnit(volumeMl: number | null, unit: VolumeUnit): string {
    if (volumeMl === null) return t("app.noValue");
    return t("units.volume", { amount: formatAmount(volumeMl, unit), unit: unitName(unit) });
  }

  /** 19 of 23 measured */
  function formatMeasured(measured: number, total: number): string {
    if (total === 0) return t("stats.noneLogged");
    return t("stats.measured", { measured: formatNumber(measured), total: formatNumber(total) });
  }

  return { unitName, formatAmount, formatWithUnit, formatMeasured };
}
