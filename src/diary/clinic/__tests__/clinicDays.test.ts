import {
  at,
  aVoid,
  bedAt,
  day,
  days,
  jan,
  upAt,
  usualDays,
  voidAt,
} from "../../../../test/entries";
import { reportOf } from "../../../../test/report";

const the4th = (entries, options) =>
  reportOf(entries, options).days.find(({ date }) => date === day("2027-01-04"));
const inBed = () => [bedAt("4 23:00"), upAt("5 07:00")];

test.each([
  ["4 23:15", 0],
  ["4 23:16", 1],
  ["5 06:44", 1],
  ["5 06:45", 0],
])("in bed from 23:00 to 07:00, a void at %s makes %i overnight", (when, voids) => {
  expect(the4th([...inBed(), voidAt(when)]).overnight.voids).toBe(voids);
});

test("with no mark, a void just inside the window is overnight", () => {
  expect(the4th([voidAt("4 22:00"), voidAt("5 05:59")]).overnight.voids).toBe(2);
});

test.each([
  [true, "11:59", "18:00"],
  [true, "06:00", "23:59"],
  [false, "12:00", "18:00"],
  [false, "11:59", "17:59"],
])("it is %s that voids at %s and %s make a full daytime", (isFull, morning, evening) => {
  expect(the4th([voidAt(`4 ${morning}`), voidAt(`4 ${evening}`)]).daytime.isFull).toBe(isFull);
});

test("marks show that logging was going on", () => {
  expect(the4th([upAt("4 07:00"), voidAt("4 15:00"), bedAt("4 23:00")]).daytime.isFull).toBe(true);
});

test("a daytime with no void is not full", () => {
  expect(the4th([upAt("4 07:00"), bedAt("4 23:00")]).daytime.isFull).toBe(false);
});

test.each([
  [true, "4 18:00", "5 11:59"],
  [true, "4 18:00", "5 00:00"],
  [false, "4 17:59", "5 07:00"],
  [false, "4 18:00", "5 12:00"],
])("it is %s that voids at %s and %s make a full night", (isFull, evening, dawn) => {
  expect(the4th([voidAt(evening), voidAt(dawn)]).overnight.isFull).toBe(isFull);
});

test.each([
  ["5 05:59", false],
  ["5 06:00", true],
])("at %s it is %s that the night is over", (now, isFull) => {
  const entries = [...usualDays(4), voidAt("5 02:00")];

  expect(the4th(entries, { now: jan(now) }).overnight.isFull).toBe(isFull);
});

test("a night that began before the range is not full", () => {
  const entries = [...inBed(), voidAt("4 23:40"), voidAt("5 00:30")];

  expect(the4th(entries, { range: days("2027-01-05") }).overnight.isFull).toBe(false);
});

test("a mark just after the range still says where its last night lies", () => {
  const entries = [voidAt("4 23:30"), bedAt("5 00:10"), upAt("5 08:00")];

  expect(the4th(entries, { range: days("2027-01-04") }).daytime.voids).toBe(1);
});

describe("the volume voided overnight", () => {
  const volumeWith = (...entries) =>
    the4th([voidAt("5 02:00", 300), ...entries]).voidedOvernight.volumeMl;

  test("finds the first void by the clock, though it was added from another zone", () => {
    const addedInNewYork = aVoid({ ...at("2027-01-05 08:00", -300), volumeMl: 200 });

    expect(volumeWith(...inBed(), addedInNewYork, voidAt("5 08:30", 50))).toBe(500);
  });

  test("takes in only the first void of the 2 hours after getting up", () => {
    expect(volumeWith(...inBed(), voidAt("5 08:00", 200), voidAt("5 08:30", 50))).toBe(500);
  });

  test("is unknown without such a void", () => {
    expect(volumeWith(...inBed(), voidAt("5 09:01", 200))).toBeNull();
  });

  test.each([bedAt("4 23:30"), upAt("5 07:00")])(
    "is unknown with $type as the only mark",
    (mark) => {
      expect(volumeWith(mark, voidAt("5 07:05", 200))).toBeNull();
    },
  );
});
