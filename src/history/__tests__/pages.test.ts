import { generateDiary } from "../../../dev/samples/generateDiary";
import { addEntries } from "../../../dev/samples/samples";
import { at, aVoid, day, NOW } from "../../../test/entries";
import { openSqlDiary } from "../../../test/sqlite";
import { latestPage, pageAt, withEarlierPage, withLaterPage } from "../pages";
import { readHistory } from "../readHistory";

const COUNT = 4000;

let diary;
beforeEach(async () => {
  ({ diary } = await openSqlDiary());
  addEntries(diary, generateDiary({ count: COUNT, now: NOW }));
});

const entriesOf = (loaded) => readHistory(diary, loaded).items.filter(({ kind }) => kind !== "day");

/** Every state that History passes through when it is scrolled one way to the end. */
function scroll(start, turnPage) {
  const next = turnPage(diary, start);
  return next === start ? [start] : [start, ...scroll(next, turnPage)];
}

test("a page ends with a whole day", () => {
  const { day: lastHeading } = readHistory(diary, latestPage).items.findLast(
    ({ kind }) => kind === "day",
  );

  expect(entriesOf(latestPage)).toEqual(
    diary.entriesIn({ first: lastHeading, last: day("2027-01-07") }).reverse(),
  );
});

describe.each([
  ["back", () => scroll(latestPage, withEarlierPage)],
  ["forward", () => scroll(pageAt(diary, day("2020-01-01")), withLaterPage)],
])("scrolling all the way %s", (_, states) => {
  test("shows every entry", () => {
    expect(
      new Set(
        states()
          .flatMap(entriesOf)
          .map(({ id }) => id),
      ).size,
    ).toBe(COUNT);
  });

  test("never holds much more than 1,200 of them", () => {
    expect(Math.max(...states().map((loaded) => entriesOf(loaded).length))).toBeLessThan(1300);
  });
});

test("a list that has been paged forward to the latest day takes in the next day", () => {
  const loaded = scroll(pageAt(diary, day("2027-01-01")), withLaterPage).at(-1);

  diary.saveEntry(aVoid(at("2027-01-08 03:00")));

  expect(readHistory(diary, loaded).topDay).toBe(day("2027-01-08"));
});

test("a list whose days have all been deleted returns to the latest", () => {
  const loaded = pageAt(diary, day("2026-12-01"));
  const entry = aVoid();

  diary.deleteAll();
  diary.saveEntry(entry);

  expect(entriesOf(loaded)).toEqual([entry]);
});
