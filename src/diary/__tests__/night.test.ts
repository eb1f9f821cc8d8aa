import { at } from "../../../test/entries";
import { defaultNight, isAtNight, isValidNight, nightBands } from "../night";

const shiftWork = { nightStartMin: 480, nightEndMin: 960 };
const offTheHour = { nightStartMin: 1350, nightEndMin: 375 };

test.each([
  ["21:59", false],
  ["22:00", true],
  ["00:00", true],
  ["05:59:59", true],
  ["06:00", false],
])("by default, whether %s is night is %s", (time, isNight) => {
  expect(isAtNight(at(`2027-01-07 ${time}`, 540), defaultNight)).toBe(isNight);
});

test.each([
  ["07:59", false],
  ["08:00", true],
  ["15:59", true],
  ["16:00", false],
])("with a night of 08:00–16:00, whether %s is night is %s", (time, isNight) => {
  expect(isAtNight(at(`2027-01-07 ${time}`), shiftWork)).toBe(isNight);
});

test("an entry is classed by its minute, not by its hour", () => {
  expect(isAtNight(at("2027-01-07 22:10"), offTheHour)).toBe(false);
});

test("a night that ends at midnight is one band", () => {
  expect(nightBands({ nightStartMin: 1200, nightEndMin: 0 })).toEqual([
    { startMin: 1200, endMin: 1440 },
  ]);
});

test("only a night that starts when it ends is invalid", () => {
  expect(isValidNight({ nightStartMin: 1320, nightEndMin: 1320 })).toBe(false);
  expect(isValidNight(shiftWork)).toBe(true);
});
