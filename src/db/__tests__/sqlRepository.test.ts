import { addEntries } from "../../../dev/samples/samples";
import { aDrink, aLeak, ALL_TIME, aVoid, times } from "../../../test/entries";
import { openSqlDiary } from "../../../test/sqlite";

const everything = (diary) => [diary.entriesIn(ALL_TIME), diary.presets(), diary.settings()];

test.each([
  ["a volume of 0", aVoid({ volumeMl: 0 })],
  ["a volume over 2000", aDrink({ volumeMl: 2001 })],
  ["a fraction of a mL", aVoid({ volumeMl: 1.5 })],
  ["an urgency of 5", aVoid({ urgency: 5 })],
  ["an unknown drink", aDrink({ type: "juice" })],
  ["a leak of no size", aLeak({ leak: "none" })],
  ["a note of 201 characters", aLeak({ note: "a".repeat(201) })],
])("the tables refuse %s", async (_, entry) => {
  const { diary } = await openSqlDiary();

  expect(() => diary.saveEntry(entry)).toThrow(/CHECK constraint|cannot store REAL/);
});

test("the tables refuse a night that starts when it ends", async () => {
  const { diary } = await openSqlDiary();

  expect(() => diary.savePreferences({ settings: { nightEndMin: 1320 } })).toThrow(
    /CHECK constraint/,
  );
});

test.each([
  [
    "a change of unit",
    (diary) =>
      diary.savePreferences({ settings: { volumeUnit: "floz" }, presets: diary.presets() }),
  ],
  ["a restore", (diary) => addEntries(diary, [aVoid(), aDrink()])],
  ["Delete all", (diary) => diary.deleteAll()],
])("%s that fails halfway leaves the diary as it was", async (_, change) => {
  const { diary, connection } = await openSqlDiary();
  diary.saveEntry(aVoid());
  const before = everything(diary);
  connection.exec(
    "CREATE TRIGGER fault BEFORE INSERT ON presets BEGIN SELECT RAISE(FAIL, 'fault'); END",
  );

  expect(() => change(diary)).toThrow("fault");
  expect(everything(diary)).toEqual(before);
});

test("a restore that fills the disk reports that, and leaves the diary as it was", async () => {
  const { diary, connection } = await openSqlDiary();
  connection.exec("PRAGMA max_page_count = 30");

  expect(() =>
    addEntries(
      diary,
      times(5000, () => aVoid()),
    ),
  ).toThrow("database or disk is full");
  expect(diary.countEntries()).toBe(0);
});

test("a deleted note cannot be found in the file", async () => {
  const { diary, fileBytes } = await openSqlDiary();
  const entry = aVoid({ note: "a deleted secret" });
  addEntries(diary, [entry, aVoid({ note: "a kept note" })]);

  diary.deleteEntry(entry);

  expect(["a kept note", "a deleted secret"].filter((note) => fileBytes().includes(note))).toEqual([
    "a kept note",
  ]);
});

describe("after Delete all", () => {
  async function fileAfterDeletingAll(count) {
    const { diary, fileBytes } = await openSqlDiary();
    addEntries(
      diary,
      times(count, (index) => aVoid({ note: `secret ${index}` })),
    );
    diary.deleteAll();
    return fileBytes();
  }

  test("no note can be found in the file", async () => {
    expect((await fileAfterDeletingAll(500)).includes("secret")).toBe(false);
  });

  test("the file's size does not tell how long the diary was", async () => {
    expect((await fileAfterDeletingAll(500)).length).toBe((await fileAfterDeletingAll(0)).length);
  });
});
