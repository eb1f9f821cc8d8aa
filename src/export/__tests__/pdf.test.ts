import { markedNights } from "../../../dev/samples/markedNights";
import { threeDays } from "../../../dev/samples/threeDays";
import { aDrink, aLeak, aMark, at, aVoid, days, NOW, times } from "../../../test/entries";
import { reportOf } from "../../../test/report";
import { english } from "../../../test/texts";
import { palettes } from "../../ui/tokens";
import { diaryHtml } from "../pdf/diaryHtml";
import { paperOf } from "../pdf/paper";

function htmlOf(entries) {
  const report = reportOf(entries, { range: days("2027-01-01", "2027-01-07"), now: NOW });
  return diaryHtml(english, report, { patientName: null, clockStyle: 24 }, paperOf("GB"));
}

/** What is printed, with a bar after each cell of a table. */
const textOf = (entries) =>
  htmlOf(entries)
    .replace(/<\/t[dh]>/g, "|")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ");

test.each([
  "Voids 7.7 Daytime 5.3 Overnight 2.3 Leaks 1.0 Intake 1,553+ mL Voided 1,503+ mL",
  "23 voids over 4 days covered Voids per day 5.8 4.0 daytime, 1.8 night",
  "Total intake 4,660 mL 14 of 15 measured",
  "Tue 5| 5| 2| 1,440+| —| 1,330+| 1|",
  "Name Date of birth",
])("page one of the three-day sample says: %s", (text) => {
  expect(textOf(threeDays(NOW))).toContain(text);
});

test.each([
  "Voids 8.7 Daytime 6.0 Overnight 2.7 Leaks 1.0 Intake 1,893 mL Voided 1,820+ mL Voided overnight 1,007 mL",
  "Tue 5| 22:30–07:10| 7| 3| 1,910+| 1,200| 2,000| 2|",
  "Cough, sneeze or laugh: 2 leaks",
])("page one of the marked sample says: %s", (text) => {
  expect(textOf(markedNights(NOW))).toContain(text);
});

test("a day has the columns of a clinic's form", () => {
  expect(textOf([aVoid()])).toContain(
    "Thursday 7 January 2027 morning to morning Time| Drink| Voided| Urgency| Leak| Pad| Note|",
  );
});

test.each([
  [
    "09:00| | 160 mL| Couldn't wait| Moderate| Changed| Bus|",
    aVoid({ volumeMl: 160, urgency: 4, leak: "moderate", padChanged: true, note: "Bus" }),
  ],
  ["7 Jan 03:05, overnight| | not measured| | | | |", aVoid(at("2027-01-07 03:05"))],
  ["09:00| Tea, 250 mL| | | | | |", aDrink({ type: "tea", volumeMl: 250 })],
  ["09:00| | | | Drops| | |", aLeak()],
  ["09:00| | | | Drops Exercise or lifting| | |", aLeak({ activity: "exercise" })],
  ["09:00| Got up| Alarm|", aMark({ note: "Alarm" })],
])("a row reads %s", (row, entry) => {
  expect(textOf([entry])).toContain(row);
});

test("a day's table runs through the night after it, and ends with its totals", () => {
  expect(textOf(threeDays(NOW))).toContain(
    "6 Jan 04:30, overnight| | 280 mL| Moderate urge| | | | 7 voids (5 daytime, 2 overnight) · 1 leak · 1 pad change Voided 1,440 mL (6 of 7 measured) · Intake 1,330 mL (4 of 5 measured)",
  );
});

test("the pages are numbered", () => {
  expect(textOf(times(60, () => aVoid())).match(/Page \d of \d/g)).toEqual([
    "Page 1 of 3",
    "Page 2 of 3",
    "Page 3 of 3",
  ]);
});

test("a note stays text", () => {
  expect(htmlOf([aVoid({ note: '<b>&"' })])).toContain(">&lt;b&gt;&amp;&quot;</td>");
});

test("a note of a hundred lines is printed whole", () => {
  const note = times(100, () => "§").join("\n");

  expect(textOf([aVoid({ note })]).match(/§/g)).toHaveLength(100);
});

test("nothing is loaded from elsewhere", () => {
  expect(htmlOf(threeDays(NOW))).not.toMatch(/https?:|src=|href=|url\(|@import/);
});

test("an empty range draws a chart without NaN", () => {
  expect(htmlOf([])).toContain('class="plot"');
  expect(htmlOf([])).not.toMatch(/NaN|Infinity|undefined/);
});

test("a day too long for a page goes on under its date and header", () => {
  expect(textOf(times(60, () => aVoid()))).toContain(
    "Thursday 7 January 2027, continued morning to morning Time| Drink|",
  );
});

describe("the chart", () => {
  const entries = [aVoid(), aVoid(), aVoid(at("2027-01-07 23:30")), aDrink({ volumeMl: 300 })];

  /** The rectangles of a colour, as the hours that they span and their share of the plot's height. */
  function drawnIn(fill) {
    const [plot] = /<svg class="plot".+?<\/svg>/s.exec(htmlOf(entries));
    const rectangle = new RegExp(
      `x="(\\S+)"\\s+y="\\S+"\\s+width="(\\S+)"\\s+height="(\\S+)"\\s+fill="${fill}"`,
      "g",
    );
    const hourAt = (x) => (x - 38) / 26;
    return [...plot.matchAll(rectangle)]
      .map((match) => match.slice(1).map(Number))
      .map(([x, width, height]) => [
        Math.floor(hourAt(x)),
        Math.ceil(hourAt(x + width)),
        height / 100,
      ]);
  }

  test("has a bar in each void's hour, to scale", () => {
    expect(drawnIn(palettes.paper.accent)).toEqual([
      [9, 10, 1],
      [23, 24, 0.5],
    ]);
  });

  test("has a bar in each drink's hour", () => {
    expect(drawnIn(palettes.paper.sageTint)).toEqual([[9, 10, 1]]);
  });

  test("shades the night", () => {
    expect(drawnIn(palettes.paper.duskTint)).toEqual([
      [0, 6, 1],
      [22, 24, 1],
    ]);
  });

  test("labels voids, intake and the hours", () => {
    expect(textOf(entries)).toContain(
      "Voids 2 1 0 mL 300 150 0 00 03 06 09 12 15 18 21 Voids Intake Night",
    );
  });
});

test("a night that was not logged is no night of 0 voids", () => {
  expect(textOf([aVoid()])).toContain("1 void (1 daytime, — overnight)");
});
