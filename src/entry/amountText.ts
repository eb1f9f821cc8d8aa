import { fromMl } from "../diary/units";
import type { Locale } from "../i18n/locale";

import { type Amount, brokenLimit } from "./amount";

export function describeAmount(locale: Locale, amount: Amount): string {
  const { t } = locale;
  return amount.text
    ? t("amount.value", { volume: withUnit(locale, amount.text, amount) })
    : t("amount.blank");
}

/** Max 2000 mL */
export function limitError(locale: Locale, amount: Amount): string | null {
  const { t } = locale;
  const broken = brokenLimit(amount);
  if (!broken) return null;
  return t(`amount.limits.${broken}`, {
    volume: withUnit(locale, String(fromMl(amount.limitsMl[broken], amount.unit)), amount),
  });
}

/** Without a thousands separator, as the keypad types it. */
function withUnit({ t, formatDigits, unitName }: Locale, digits: string, { unit }: Amount): string {
  return t("units.volume", { amount: formatDigits(digits), unit: unitName(unit) });
}
