import { day, days } from "../../../test/entries";
import { lastReachableDay, moveEnd, periodRange, stepPeriod } from "../ranges";

const farAhead = day("2099-01-01");

test.each([
  ["day", "2028-02-07", "2028-02-07"],
  ["week", "2028-02-01", "2028-02-07"],
  ["month", "2028-02-01", "2028-02-29"],
])("the %s of 7 February 2028 is %s to %s", (period, first, last) => {
  expect(periodRange(period, day("2028-02-07"))).toEqual(days(first, last));
});

test.each([
  ["day", 1, "2027-02-01"],
  ["week", -1, "2027-01-24"],
  ["month", 1, "2027-02-28"],
  ["month", -1, "2026-12-31"],
])("a %s's step of %i from 31 January reaches %s", (period, step, reached) => {
  expect(stepPeriod(period, day("2027-01-31"), step, farAhead)).toBe(day(reached));
});

test("a step stops at the limit", () => {
  expect(stepPeriod("week", day("2027-01-04"), 1, day("2027-01-07"))).toBe(day("2027-01-07"));
});

test.each([
  ["today in an empty diary", null, 10],
  ["today when the entries are older", 5, 10],
  ["the latest entry's day when that is later", 11, 11],
])("the last reachable day is %s", (_, lastEntryDay, expected) => {
  expect(lastReachableDay(10, lastEntryDay)).toBe(expected);
});

test("one end of a range moves on its own", () => {
  expect(moveEnd({ first: 5, last: 9 }, "first", 7)).toEqual({ first: 7, last: 9 });
  expect(moveEnd({ first: 5, last: 9 }, "last", 7)).toEqual({ first: 5, last: 7 });
});

test("an end that passes the other takes it along", () => {
  expect(moveEnd({ first: 5, last: 9 }, "first", 12)).toEqual({ first: 12, last: 12 });
  expect(moveEnd({ first: 5, last: 9 }, "last", 2)).toEqual({ first: 2, last: 2 });
});
