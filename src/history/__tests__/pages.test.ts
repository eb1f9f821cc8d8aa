import * as fc from "fast-check";

import { generateDiary } from "../../../dev/samples/generateDiary";
import { addEntries } from "../../../dev/samples/samples";
import { at, aVoid, day, NOW } from "../../../test/entries";
import { openSqlDiary } from "../../../test/sqlite";
import { DAY_MS, localDayOf } from "../../diary/localTime";
import { latestPage, pageAt, withEarlierPage, withLaterPage } from "../pages";
import { readHistory } from "../readHistory";

const COUNT = 1000;

let diary;
beforeEach(async () => {
  ({ diary } = await openSqlDiary());
  addEntries(diary, generateDiary({ count: COUNT, now: NOW }));
});

const entriesOf = (loaded) => readHistory(diary, loaded).items.filter(({ kind }) => kind !== "day");

function scrollToEnd(start, turnPage) {
  const next = turnPage(diary, start);
  return next === start ? start : scrollToEnd(next, turnPage);
}

test("a page ends with a whole day", () => {
  const { day: lastHeading } = readHistory(diary, latestPage).items.findLast(
    ({ kind }) => kind === "day",
  );

  expect(entriesOf(latestPage)).toEqual(
    diary.entriesIn({ first: lastHeading, last: day("2027-01-07") }).reverse(),
  );
});

test.each([
  ["back", () => scrollToEnd(latestPage, withEarlierPage)],
  ["forward", () => scrollToEnd(pageAt(diary, day("2020-01-01")), withLaterPage)],
])("scrolling all the way %s shows every entry", (_, scrolled) => {
  expect(entriesOf(scrolled())).toHaveLength(COUNT);
});

test("a list that has been paged forward to the latest day takes in the next day", () => {
  const loaded = scrollToEnd(pageAt(diary, day("2027-01-01")), withLaterPage);

  diary.saveEntry(aVoid(at("2027-01-08 03:00")));

  expect(readHistory(diary, loaded).range.last).toBe(day("2027-01-08"));
});

test("a list whose days have all been deleted returns to the latest", () => {
  const loaded = pageAt(diary, day("2026-12-01"));
  const entry = aVoid();

  diary.deleteAll();
  diary.saveEntry(entry);

  expect(entriesOf(loaded)).toEqual([entry]);
});

describe("a read that starts from the last one", () => {
  const THE_FIFTH = day("2027-01-05");
  let loaded;
  let known;

  beforeEach(() => {
    loaded = withEarlierPage(diary, withEarlierPage(diary, latestPage));
    known = { ...readHistory(diary, loaded), changed: [] };
  });

  test("reads only the date that has changed", () => {
    const entriesIn = jest.spyOn(diary, "entriesIn");

    readHistory(diary, loaded, { ...known, changed: [THE_FIFTH] });

    expect(entriesIn.mock.calls).toEqual([[{ first: THE_FIFTH, last: THE_FIFTH }]]);
  });

  test("reads only the page that is new", () => {
    const further = withEarlierPage(diary, loaded);
    const entriesIn = jest.spyOn(diary, "entriesIn");

    readHistory(diary, further, known);

    expect(entriesIn.mock.calls).toEqual([[{ first: further.first, last: loaded.first - 1 }]]);
  });

  test("gives the same as a fresh one, wherever an entry is moved", () => {
    const daysMoved = fc.integer({ min: -12, max: 12 });
    fc.assert(
      fc.property(fc.nat(100), daysMoved, (index, days) => {
        const last = readHistory(diary, loaded);
        const before = entriesOf(loaded)[index];
        const after = { ...before, occurredAt: before.occurredAt + days * DAY_MS };
        diary.saveEntry(after);

        const changed = [before, after].map(localDayOf);
        expect(readHistory(diary, loaded, { ...last, changed })).toEqual(
          readHistory(diary, loaded),
        );
      }),
      { numRuns: 40 },
    );
  });
});
