import { fromMl } from "../diary/units";
import { t } from "../i18n/t";
import { unitName } from "../i18n/volumes";

import { type Amount, brokenLimit } from "./amount";

export function describeAmount(amount: Amount): string {
  return amount.text
    ? t("amount.value", { volume: withUnit(amount.text, amount) })
    : t("amount.blank");
}

/** Max 2000 mL */
export function limitError(amount: Amount): string | null {
  const broken = brokenLimit(amount);
  if (!broken) return null;
  return t(`amount.limits.${broken}`, {
    volume: withUnit(String(fromMl(amount.limitsMl[broken], amount.unit)), amount),
  });
}

/** Without a thousands separator, as the keypad types it. */
function withUnit(digits: string, { unit }: Amount): string {
  return t("units.volume", { amount: digits, unit: unitName(unit) });
}
