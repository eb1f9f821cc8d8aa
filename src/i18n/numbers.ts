import { roundToTenth } from "../diary/units";

export function numberFormatters(tag: string) {
  const grouped = latinDigitFormat(tag);
  const decimalSign = grouped.format(0.5).charAt(1);

  return {
    /** 4,660 or 0.25. Nunito lacks the narrow space that French groups with. */
    formatNumber: (value: number) => grouped.format(value).replaceAll("\u202F", "\u00A0"),

    /** A per-day figure, always with one decimal: 4.0 */
    formatRate: (value: number) => roundToTenth(value).toFixed(1).replace(".", decimalSign),

    /** Digits as the keypad types them, with no grouping. */
    formatDigits: (digits: string) => digits.replace(".", decimalSign),
  };
}

/** Hermes on iOS cannot be asked for a numbering system, so this looks at what it gives. */
function latinDigitFormat(tag: string): Intl.NumberFormat {
  const format = new Intl.NumberFormat(tag, { maximumFractionDigits: 2 });
  return format.format(1) === "1" ? format : latinDigitFormat("en");
}
