import type { Limits } from "../diary/limits";
import { fromMl, roundToTenth, toMl, type VolumeUnit } from "../diary/units";

const MAX_DIGITS = 4;

/** What a unit lets the keypad type: whole mL, or ounces with one decimal. */
const TYPEABLE: Record<VolumeUnit, RegExp> = { ml: /^\d+$/, floz: /^\d+(\.\d?)?$/ };

/** The keypad's display line. It works in the unit shown, and becomes mL only at Save. */
export type Amount = {
  unit: VolumeUnit;
  limitsMl: Limits;
  text: string;
  /** False after a chip and on a prefilled amount, where the next key starts afresh. */
  isTyping: boolean;
  /** The stored volume, until the amount is touched. Ounces could not give it back exactly. */
  untouchedMl: number | null;
};

export function prefilledAmount(
  volumeMl: number | null,
  unit: VolumeUnit,
  limitsMl: Limits,
): Amount {
  const text = volumeMl === null ? "" : String(fromMl(volumeMl, unit));
  return { unit, limitsMl, text, isTyping: false, untouchedMl: volumeMl };
}

/** Types a digit or the decimal point. A key that does not fit is ignored. */
export function typeKey(amount: Amount, key: string): Amount {
  const typed = amount.isTyping ? amount.text : "";
  const text = `0${typed}${key}`.replace(/^0+(?=\d)/, "");
  const fits = TYPEABLE[amount.unit].test(text) && text.replace(".", "").length <= MAX_DIGITS;
  return fits ? showing(amount, text) : amount;
}

export function backspace(amount: Amount): Amount {
  return showing(amount, amount.text.slice(0, -1));
}

export function clear(amount: Amount): Amount {
  return showing(amount, "");
}

/** A sum may pass the limit, so that the user sees why Save is blocked, but then grows no more. */
export function addPreset(amount: Amount, presetMl: number): Amount {
  const added = brokenLimit(amount) === "max" ? 0 : fromMl(presetMl, amount.unit);
  const sum = roundToTenth(Number(amount.text) + added);
  return { ...showing(amount, String(sum)), isTyping: false };
}

export function isBlank({ text }: Amount): boolean {
  return text === "";
}

export function amountInMl({ text, unit, untouchedMl }: Amount): number | null {
  if (text === "") return null;
  return untouchedMl ?? toMl(Number(text), unit);
}

export function brokenLimit(amount: Amount): keyof Limits | null {
  const volumeMl = amountInMl(amount);
  if (volumeMl === null) return null;
  if (volumeMl < amount.limitsMl.min) return "min";
  return volumeMl > amount.limitsMl.max ? "max" : null;
}

function showing(amount: Amount, text: string): Amount {
  return { ...amount, text, isTyping: true, untouchedMl: null };
}
