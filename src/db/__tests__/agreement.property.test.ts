import * as fc from "fast-check";

import { anyContents, anyEntry, anyNight, anyPresets } from "../../../test/arbitraries";
import { ALL_TIME, day, days, NOW } from "../../../test/entries";
import { memoryRepository } from "../../../test/memoryRepository";
import { openSqlDiary } from "../../../test/sqlite";
import { DAY_MS } from "../../diary/localTime";

// Few ids, so that writes often meet an entry that is already there.
const entry = anyEntry(fc.constantFrom(..."abcd")).map((made) => ({
  ...made,
  id: made.kind + made.id,
}));

const write = (method, argument, weight = 1) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(method), argument),
});

const anyWrites = fc.array(
  fc.oneof(
    write("saveEntry", entry, 10),
    write("deleteEntry", entry, 4),
    write("restore", anyContents(fc.array(entry)), 3),
    write(
      "savePreferences",
      fc.record({ settings: anyNight, presets: anyPresets }, { requiredKeys: [] }),
      2,
    ),
    write("deleteAll", fc.constant(undefined)),
  ),
  { maxLength: 30, size: "max" },
);

const everyRead = (diary) => [
  diary.entriesIn(ALL_TIME),
  diary.entriesIn(days("2027-01-02", "2027-01-06")),
  diary.marksIn(days("2027-01-02", "2027-01-06")),
  diary.latestEntries(3, NOW.occurredAt - DAY_MS),
  new Set(diary.factsIn(days("2027-01-02", "2027-01-06"))),
  diary.entriesBetween(NOW.occurredAt - DAY_MS, NOW.occurredAt, ["void", "mark"]),
  diary.span(),
  diary.lastDay(),
  diary.dayReached(day("2027-01-06"), "earlier", 3),
  diary.dayReached(day("2026-12-30"), "later", 3),
  diary.dayReached(day("2027-01-06"), "earlier", 1, ["void", "leak"]),
  diary.latestDrinks(2, NOW.occurredAt - DAY_MS),
  diary.countEntries(),
  diary.countEntries(days("2027-01-02", "2027-01-06")),
  diary.updateTimes("leak"),
  diary.presets(),
  diary.settings(),
];

test("any sequence of writes leaves the fake and SQLite in agreement", async () => {
  await fc.assert(
    fc.asyncProperty(anyWrites, async (writes) => {
      const fake = memoryRepository();
      const { diary } = await openSqlDiary();

      for (const [method, argument] of writes) {
        fake[method](argument);
        diary[method](argument);
      }

      expect(everyRead(diary)).toEqual(everyRead(fake));
    }),
  );
});
