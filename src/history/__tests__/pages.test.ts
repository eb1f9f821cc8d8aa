import { generateDiary } from "../../../dev/samples/generateDiary";
import { addEntries } from "../../../dev/samples/samples";
import { at, aVoid, day, NOW } from "../../../test/entries";
import { openSqlDiary } from "../../../test/sqlite";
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

  expect(readHistory(diary, loaded).topDay).toBe(day("2027-01-08"));
});

test("a list whose days have all been deleted returns to the latest", () => {
  const loaded = pageAt(diary, day("2026-12-01"));
  const entry = aVoid();

  diary.deleteAll();
  diary.saveEntry(entry);

  expect(entriesOf(loaded)).toEqual([entry]);
});
