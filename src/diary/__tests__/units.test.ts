import { times } from "../../../test/entries";
import { fromMl, roundToTenth, toMl } from "../units";

test("8 fl oz is 237 mL", () => {
  expect(toMl(8, "floz")).toBe(237);
});

test("mL are stored and shown as they are", () => {
  expect([toMl(250, "ml"), fromMl(250, "ml")]).toEqual([250, 250]);
});

test("an average is shown in whole mL", () => {
  expect(fromMl(187.5, "ml")).toBe(188);
});

test("every amount that can be typed in ounces reads back as typed", () => {
  const typed = times(676, (index) => (index + 1) / 10);

  expect(typed.map((ounces) => fromMl(toMl(ounces, "floz"), "floz"))).toEqual(typed);
});

test("only nothing reads as 0 ounces", () => {
  expect([fromMl(0, "floz"), fromMl(1, "floz")]).toEqual([0, 0.1]);
});

test("every exact half rounds up", () => {
  const halves = times(2000, (index) => (2 * index + 1) / 20);

  expect(halves.map(roundToTenth)).toEqual(times(2000, (index) => (index + 1) / 10));
});
