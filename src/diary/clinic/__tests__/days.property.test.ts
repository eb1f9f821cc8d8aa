import * as fc from "fast-check";

import { seededRandom } from "../../../../dev/samples/generateDiary";
import { anyEntries, anyMarks, anyNight } from "../../../../test/arbitraries";
import { times } from "../../../../test/entries";
import { reportOf } from "../../../../test/report";
import { simulatePerson, WAYS_TO_LOG } from "../../../../test/simulatedPerson";
import { spanOf } from "../../days";
import { entryKey, isMark } from "../../entry";
import { mean, sum } from "../../lists";

const anyReport = fc
  .tuple(anyEntries, anyMarks, anyNight)
  .map(([entries, marks, night]) => reportOf([...entries, ...marks], { night }));

const holdsForAny = (check) => fc.assert(fc.property(anyReport, check), { numRuns: 300 });

test("each entry is in exactly one day", () => {
  holdsForAny((report) => {
    const inDays = report.days.flatMap(({ daytime, overnight }) => [
      ...daytime.entries,
      ...overnight.entries,
    ]);

    expect(inDays.map(entryKey).sort()).toEqual(report.entries.map(entryKey).sort());
  });
});

test.each([
  ["voids", (row) => row.daytime.voids + row.overnight.voids],
  ["totalMeasuredVoidMl", (row) => row.voided.volumeMl ?? 0],
  ["totalIntakeMl", (row) => row.intake.volumeMl ?? 0],
  ["leaks", (row) => row.leaks],
])("the day rows add up to %s", (figure, ofRow) => {
  holdsForAny((report) => expect(sum(report.days.map(ofRow))).toBe(report.stats[figure]));
});

test("marks change no figure by calendar day", () => {
  holdsForAny(({ entries, night, stats }) => {
    const withoutMarks = entries.filter((entry) => !isMark(entry));

    expect(stats).toEqual(reportOf(withoutMarks, { night }).stats);
  });
});

test.each([
  ["without marks", 4, false],
  ["with marks", 1, true],
])("people who log %s get their daily count within %i%% on average", (_, percent, usesMarks) => {
  const random = seededRandom(20270107);
  const people = Object.keys(WAYS_TO_LOG).flatMap((way) =>
    times(300, () => simulatePerson(random, way, usesMarks)),
  );

  // A diary that gives no figure at all counts as wholly wrong.
  const errors = people.map(({ entries, voidsADay }) => {
    const { per24Hours } = reportOf(entries, { range: spanOf(entries) });
    return Math.abs((per24Hours?.voids ?? 0) / voidsADay - 1);
  });

  expect(100 * mean(errors)).toBeLessThan(percent);
});
