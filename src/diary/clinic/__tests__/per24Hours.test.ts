import { aDrink, jan, usualDays, voidAt } from "../../../../test/entries";
import { reportOf } from "../../../../test/report";
import { roundToTenth } from "../../units";

const twoNights = [voidAt("5 02:00"), voidAt("6 02:00")];

test.each([
  ["a usual day on the 1st, 4th and 7th", usualDays(1, 4, 7), { voids: 6, days: 3 }, 2.6],
  [
    "three usual days and two nights",
    [...usualDays(4, 5, 6), ...twoNights],
    { voids: 7, days: 3, nights: 2 },
    6.7,
  ],
  [
    "16:00 on the 4th to 07:00 on the 6th",
    [...usualDays(4, 5, 6).slice(3, 13), ...twoNights],
    { voids: 7, days: 1, nights: 2 },
    4,
  ],
  [
    "three usual days and a stray tap",
    [...usualDays(4, 5, 6), voidAt("21 10:00")],
    { voids: 6, days: 3 },
    1.1,
  ],
])("a diary of %s", (_, entries, per24Hours, voidsPerDay) => {
  const report = reportOf(entries);

  expect(report.per24Hours).toMatchObject(per24Hours);
  expect(roundToTenth(report.stats.voidsPerDay)).toBe(voidsPerDay);
});

test("nights that count as they stand are not called full", () => {
  expect(reportOf(usualDays(1, 4, 7)).per24Hours).toMatchObject({
    nights: 3,
    areNightsFull: false,
  });
});

test.each([
  ["a full daytime", [voidAt("4 21:00"), voidAt("5 02:00")], undefined],
  ["a finished night", usualDays(4), jan("4 23:00")],
])("without %s there are no figures per 24 hours", (_, entries, now) => {
  expect(reportOf(entries, { now }).per24Hours).toBeNull();
});

test("a day with nothing measured stays out of the mean volume", () => {
  const entries = [
    ...usualDays(4, 5, 6),
    aDrink({ ...jan("4 09:00"), volumeMl: 900 }),
    aDrink(jan("5 09:00")),
  ];

  expect(reportOf(entries).per24Hours.intake).toEqual({ volumeMl: 900, measured: 1, count: 1 });
});
