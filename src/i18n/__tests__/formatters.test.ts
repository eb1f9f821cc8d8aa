import { day, days, localTime } from "../../../test/entries";
import { english } from "../../../test/texts";

const {
  formatHour,
  formatMeasured,
  formatRange,
  formatRate,
  formatRelativeDay,
  formatTime,
  formatWithUnit,
} = english;

test.each([
  ["00:05", 24, "00:05"],
  ["00:05", 12, "12:05 AM"],
  ["12:00", 12, "12:00 PM"],
  ["19:05", 12, "7:05 PM"],
])("%s on a %i-hour clock is %s", (time, clockStyle, text) => {
  expect(formatTime(localTime(`2027-01-07 ${time}`), clockStyle)).toBe(text);
});

test("an axis hour follows the clock style", () => {
  expect([formatHour(18, 24), formatHour(18, 12)]).toEqual(["18", "6 PM"]);
});

test.each([
  ["2027-01-07", "Today"],
  ["2027-01-06", "Yesterday"],
  ["2027-01-08", "8 Jan"],
  ["2026-12-31", "31 Dec 2026"],
])("on 7 January 2027, %s is called %s", (date, text) => {
  expect(formatRelativeDay(day(date), day("2027-01-07"), "short")).toBe(text);
});

test.each([
  ["2027-02-07", "7 February 2027"],
  ["2027-02-01", "1–7 February 2027"],
  ["2027-01-30", "30 January – 7 February 2027"],
  ["2026-02-01", "1 February 2026 – 7 February 2027"],
])("a range from %s reads %s", (first, text) => {
  expect(formatRange(days(first, "2027-02-07"))).toBe(text);
});

test("23 voids in 20 days is 1.2 a day", () => {
  expect(formatRate(23 / 20)).toBe("1.2");
});

test.each([
  [1700, "ml", "1,700 mL"],
  [237, "floz", "8 fl oz"],
  [250, "floz", "8.5 fl oz"],
  [null, "ml", "—"],
])("%s mL in %s reads %s", (volumeMl, unit, text) => {
  expect(formatWithUnit(volumeMl, unit)).toBe(text);
});

test("a total of no entries does not read as 0 of 0", () => {
  expect(formatMeasured(0, 0)).toBe("none logged");
});
