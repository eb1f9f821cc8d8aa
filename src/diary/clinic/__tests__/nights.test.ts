import { bedAt, day, upAt } from "../../../../test/entries";
import { toIsoDateTime } from "../../localTime";
import { defaultNight } from "../../night";
import { nightsOf } from "../nights";

/** "4 22:00–5 06:00" */
function describeNight({ start, end }) {
  return [start, end].map((time) => toIsoDateTime(time).slice(9, 16)).join("–");
}

const nightOfThe5th = (marks, window = defaultNight) =>
  describeNight(nightsOf([day("2027-01-05")], marks, window)[0]);

test.each([
  ["with no marks, the window is the night", [], "4 22:00–5 06:00"],
  ["a spell in bed is the night", [bedAt("4 23:00"), upAt("5 07:40")], "4 23:00–5 07:40"],
  [
    "spells less than an hour apart are one",
    [bedAt("4 23:00"), upAt("5 05:00"), bedAt("5 05:10"), upAt("5 08:00")],
    "4 23:00–5 08:00",
  ],
  [
    "of two spells an hour apart, the longer is the night",
    [bedAt("4 22:00"), upAt("5 01:00"), bedAt("5 02:00"), upAt("5 08:00")],
    "5 02:00–5 08:00",
  ],
  ["sleep by day is the night", [bedAt("5 08:00"), upAt("5 15:00")], "5 08:00–5 15:00"],
  [
    "a spell whose middle is over 12 hours away is another date's",
    [bedAt("5 11:00"), upAt("5 18:00")],
    "4 22:00–5 06:00",
  ],
  ["a nap moves nothing", [bedAt("4 18:00"), upAt("4 20:59")], "4 22:00–5 06:00"],
  ["three hours in bed are no nap", [bedAt("5 01:00"), upAt("5 04:00")], "5 01:00–5 04:00"],
  ["marks 16 hours apart are a spell", [bedAt("4 21:00"), upAt("5 13:00")], "4 21:00–5 13:00"],
  ["marks further apart each stand alone", [bedAt("4 21:00"), upAt("5 13:01")], "4 21:00–5 06:00"],
  ["going to bed alone moves the start", [bedAt("4 23:30")], "4 23:30–5 06:00"],
  ["getting up alone moves the end", [upAt("5 12:00")], "4 22:00–5 12:00"],
  ["a lone mark over 6 hours from its end moves nothing", [upAt("5 12:01")], "4 22:00–5 06:00"],
  [
    "of two lone marks, the nearer moves the end",
    [upAt("5 03:00"), upAt("5 07:00")],
    "4 22:00–5 07:00",
  ],
  [
    "marks that would leave no night are ignored",
    [upAt("5 01:00"), bedAt("5 03:00")],
    "4 22:00–5 06:00",
  ],
])("%s", (_, marks, night) => {
  expect(nightOfThe5th(marks)).toBe(night);
});

test("a window within one date is that date's night", () => {
  expect(nightOfThe5th([], { nightStartMin: 480, nightEndMin: 960 })).toBe("5 08:00–5 16:00");
});

test("a night never starts before the last one has ended", () => {
  const longWindow = { nightStartMin: 12 * 60, nightEndMin: 8 * 60 };

  const nights = nightsOf([day("2027-01-04"), day("2027-01-05")], [upAt("4 13:00")], longWindow);

  expect(nights.map(describeNight)).toEqual(["3 12:00–4 13:00", "4 13:00–5 08:00"]);
});
