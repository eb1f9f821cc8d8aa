import { VOLUME_ML } from "../../diary/limits";
import {
  addPreset,
  amountInMl,
  backspace,
  brokenLimit,
  clear,
  prefilledAmount,
  typeKey,
} from "../amount";

/** Presses keys in turn: digits, "." , "<" for backspace, "C", or a number for a chip of that many mL. */
function press(keys, { unit = "ml", prefilledMl = null } = {}) {
  return keys.reduce(
    (amount, key) => {
      if (typeof key === "number") return addPreset(amount, key);
      if (key === "<") return backspace(amount);
      return key === "C" ? clear(amount) : typeKey(amount, key);
    },
    prefilledAmount(prefilledMl, unit, VOLUME_ML),
  );
}

test.each([
  ["a chip adds to what was typed", [..."120", 50], "170"],
  ["a digit after a chip starts afresh", [200, "5"], "5"],
  ["a fifth digit is refused", [..."25000"], "2500"],
  ["a sum over the limit is shown, not clamped", [..."1900", 200], "2100"],
  ["a chip adds nothing to a sum over the limit", [..."1900", 200, 50], "2100"],
  ["leading zeros go", [..."007"], "7"],
  ["backspace removes the last digit of a sum", [200, 50, "<", "5"], "255"],
  ["C clears", [200, "C"], ""],
  ["mL take no decimal point", [..."2.5"], "25"],
])("%s", (_, keys, text) => {
  expect(press(keys).text).toBe(text);
});

test("a digit on a prefilled amount starts afresh", () => {
  expect(press(["5"], { prefilledMl: 300 }).text).toBe("5");
});

test("a chip adds to a prefilled amount", () => {
  expect(amountInMl(press([50], { prefilledMl: 300 }))).toBe(350);
});

test("a blank amount is null", () => {
  expect(amountInMl(press(["C"], { prefilledMl: 300 }))).toBeNull();
});

test.each([
  ["0", "min"],
  ["1", null],
  ["2000", null],
  ["2001", "max"],
])("%s mL breaks the limit: %s", (text, limit) => {
  expect(brokenLimit(press([...text]))).toBe(limit);
});

describe("in ounces", () => {
  const unit = "floz";

  test.each([
    ["8.25", "8.2"],
    [".5", "0.5"],
    ["8..5", "8.5"],
    ["0.5", "0.5"],
  ])("typing %s shows %s", (keys, text) => {
    expect(press([...keys], { unit }).text).toBe(text);
  });

  test("two chips of 4 are converted once, to 237 mL", () => {
    expect(amountInMl(press([118, 118], { unit }))).toBe(237);
  });

  test("a sum of tenths shows no floating-point dust", () => {
    expect(press([..."0.1", 6], { unit }).text).toBe("0.3");
  });

  test("an untouched amount keeps its mL", () => {
    expect(amountInMl(press([], { unit, prefilledMl: 250 }))).toBe(250);
  });

  test.each([
    ["0.0", "min"],
    ["0.1", null],
    ["67.6", null],
    ["67.7", "max"],
  ])("%s breaks the limit: %s", (text, limit) => {
    expect(brokenLimit(press([...text], { unit }))).toBe(limit);
  });
});
