import { addEntries } from "../../../dev/samples/samples";
import { threeDays } from "../../../dev/samples/threeDays";
import { aDrink, aLeak, at, aVoid, days, NOW, times } from "../../../test/entries";
import { memoryRepository } from "../../../test/memoryRepository";
import { readRange } from "../../report/readRange";
import { palettes } from "../../ui/tokens";
import { diaryHtml } from "../pdf/diaryHtml";
import { paperOf } from "../pdf/paper";
import { splitIntoPages } from "../pdf/splitIntoPages";

function htmlOf(entries) {
  const diary = memoryRepository();
  addEntries(diary, entries);
  return diaryHtml(readRange(diary, days("2027-01-01", "2027-01-07")), 24, paperOf("GB"));
}

/** What is printed, with a bar after each cell of a table. */
const textOf = (entries) =>
  htmlOf(entries)
    .replace(/<\/t[dh]>/g, "|")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ");

test.each([
  "Voids per day 5.8 Daytime 4.0 Night 1.8 23 voids over 4 days covered",
  "Total intake 4,660 mL 14 of 15 measured",
  "Tue 5| 5| 2| 1,140 (5 of 7)| 1,330 (4 of 5)| 2|",
  "Name Date of birth",
])("page one of the three-day sample says: %s", (text) => {
  expect(textOf(threeDays(NOW))).toContain(text);
});

test("a day has the columns of a clinic's form", () => {
  expect(textOf([aVoid()])).toContain(
    "Thursday 7 January 2027 Time| Drink| Voided| Urgency| Leak| Pad| Note|",
  );
});

test.each([
  [
    "09:00| | 160 mL| Couldn't wait| Moderate| Changed| Bus|",
    aVoid({ volumeMl: 160, urgency: 4, leak: "moderate", padChanged: true, note: "Bus" }),
  ],
  ["03:05, night| | not measured| | | | |", aVoid(at("2027-01-07 03:05"))],
  ["09:00| Tea, 250 mL| | | | | |", aDrink({ type: "tea", volumeMl: 250 })],
  ["09:00| | | | Drops| | |", aLeak()],
])("a row reads %s", (row, entry) => {
  expect(textOf([entry])).toContain(row);
});

test("a day ends with its totals", () => {
  expect(textOf(threeDays(NOW))).toContain(
    "7 voids (5 daytime, 2 night) · 2 leaks · 2 pad changes Voided 1,140 mL (5 of 7 measured) · Intake 1,330 mL (4 of 5 measured)",
  );
});

test("a note stays text", () => {
  expect(htmlOf([aVoid({ note: '<b>&"' })])).toContain("<td>&lt;b&gt;&amp;&quot;</td>");
});

test("nothing is loaded from elsewhere", () => {
  expect(htmlOf(threeDays(NOW))).not.toMatch(/https?:|src=|href=|url\(|@import/);
});

test("an empty range draws a chart without NaN", () => {
  expect(htmlOf([])).toContain("<polyline");
  expect(htmlOf([])).not.toMatch(/NaN|Infinity|undefined/);
});

test("a day too long for a page goes on under its date and header", () => {
  expect(textOf(times(60, () => aVoid()))).toContain(
    "Thursday 7 January 2027, continued Time| Drink|",
  );
});

test("long notes leave room for fewer rows on a page", () => {
  const entries = times(7, () => aVoid({ note: "a".repeat(200) }));

  expect(splitIntoPages(entries).map((page) => page.length)).toEqual([3, 3, 1]);
});

describe("the chart", () => {
  const entries = [aVoid(), aVoid(), aVoid(at("2027-01-07 23:30")), aDrink({ volumeMl: 375 })];

  /** The columns of a colour, as the hours that they span and their share of the plot's height. */
  const columnsOf = (fill) =>
    [
      ...htmlOf(entries).matchAll(
        new RegExp(`M(\\S+) 180V(\\S+)H(\\S+)V180Z"\\s+fill="${fill}"`, "g"),
      ),
    ].map(([, left, top, right]) => [
      Math.floor((left - 38) / 26),
      Math.ceil((right - 38) / 26),
      (180 - top) / 150,
    ]);

  test("has a bar in each void's hour, to scale", () => {
    expect(columnsOf(palettes.paper.accent).filter(([, , share]) => share > 0)).toEqual([
      [9, 10, 1],
      [23, 24, 0.5],
    ]);
  });

  test("shades the night", () => {
    expect(columnsOf(palettes.paper.duskTint)).toEqual([
      [0, 6, 1],
      [22, 24, 1],
    ]);
  });

  test("labels voids, intake and the hours", () => {
    expect(textOf(entries)).toContain(
      "2 400 1 200 0 0 00 02 04 06 08 10 12 14 16 18 20 22 Voids mL",
    );
  });
});
