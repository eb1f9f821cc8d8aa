import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { addEntries, sampleNamed } from "../../../dev/samples/samples";
import { anyContents } from "../../../test/arbitraries";
import { ALL_TIME, NOW, times } from "../../../test/entries";
import { fixtureDiary, fixturePath } from "../../../test/fixtures/fixtureDiary";
import { fileOf, folderWith, openSqlDiary, PAGE_BYTES, zeroPage } from "../../../test/sqlite";
import { byInstant } from "../../diary/entry";
import { isDamage } from "../damage";
import { diaryStorage } from "../diaryStorage";
import { NewerDatabaseError } from "../migrate";
import { MIGRATIONS } from "../migrations";

const entries = sampleNamed("26-days-marked", NOW)
  .concat(sampleNamed("three-days", NOW))
  .slice(0, 450)
  .sort(byInstant);
let file;

beforeAll(async () => {
  file = await fileOf(entries);
});

async function repair(bytes) {
  const folder = await folderWith(bytes);
  const storage = diaryStorage(folder);
  const saved = storage.repairDiary();
  return { folder, storage, saved, diary: storage.openDiary() };
}

const pagesOf = (bytes) =>
  times(Math.floor(bytes.length / PAGE_BYTES), (index) =>
    bytes.subarray(index * PAGE_BYTES, (index + 1) * PAGE_BYTES),
  );

/** The entries whose id still stands on a page of rows. */
function entriesLeftIn(bytes) {
  const rowPages = Buffer.concat(pagesOf(bytes).filter(([type]) => type === 0x0d));
  return entries.filter(({ id }) => rowPages.includes(id));
}

test("with each page zeroed in turn, every entry on the other pages is saved", async () => {
  expect([entries.length, pagesOf(file).length > 30]).toEqual([450, true]);

  for (let page = 1; page <= pagesOf(file).length; page++) {
    const damaged = zeroPage(file, page);

    const { diary, saved, storage } = await repair(damaged);

    expect(diary.entriesIn(ALL_TIME)).toEqual(entriesLeftIn(damaged));
    expect(saved).toBe(entriesLeftIn(damaged).length);
    expect(storage.isDiaryDamaged()).toBe(false);
  }
});

test("with each page zeroed in turn, the file is known to be damaged", async () => {
  for (let page = 1; page <= pagesOf(file).length; page++) {
    expect(diaryStorage(await folderWith(zeroPage(file, page))).isDiaryDamaged()).toBe(true);
  }
});

test.each([0.9, 0.55, 0.001])(
  "a file cut to %d of its length gives the entries before the cut, and no false one",
  async (share) => {
    const cut = file.subarray(0, Math.floor(file.length * share));

    const saved = (await repair(cut)).diary.entriesIn(ALL_TIME);

    expect(saved).toEqual(expect.arrayContaining(entriesLeftIn(cut)));
    expect(entries).toEqual(expect.arrayContaining(saved));
  },
);

test("any diary that has lost its header comes back field for field", async () => {
  await fc.assert(
    fc.asyncProperty(anyContents(), async (contents) => {
      const original = await openSqlDiary();
      original.diary.restore(contents);

      const { diary } = await repair(zeroPage(original.fileBytes(), 1));

      expect({
        entries: diary.entriesIn(ALL_TIME),
        presets: diary.presets(),
        settings: diary.settings(),
      }).toMatchObject(contents);
    }),
    { numRuns: 40 },
  );
});

test.each(MIGRATIONS)("a damaged file of version $version is repaired", async ({ version }) => {
  const expected = fixtureDiary(version);

  const { diary } = await repair(zeroPage(readFileSync(fixturePath(version)), 1));

  expect(diary.entriesIn(ALL_TIME)).toEqual(expected.entries);
  expect(diary.settings()).toMatchObject({
    nightStartMin: 1350,
    language: expected.settings.language,
    volumeUnit: expected.settings.volumeUnit,
  });
});

test("a repair brings back no deleted entry and no earlier edit", async () => {
  const original = await openSqlDiary();
  addEntries(original.diary, entries);
  entries.slice(0, 300).forEach(original.diary.deleteEntry);
  entries
    .slice(300, 400)
    .forEach((entry) => original.diary.saveEntry({ ...entry, note: "a".repeat(200) }));

  const { diary } = await repair(zeroPage(original.fileBytes(), 1));

  expect(diary.entriesIn(ALL_TIME)).toEqual(original.diary.entriesIn(ALL_TIME));
});

test("each damaged file is kept as it was, until it is asked to go", async () => {
  const damaged = zeroPage(file, 2);
  const { folder, storage } = await repair(damaged);
  storage.repairDiary();
  expect(folder.list().sort()).toEqual(["rill-damaged-1.db", "rill-damaged-2.db", "rill.db"]);
  expect(damaged.equals(folder.read("rill-damaged-1.db"))).toBe(true);

  storage.removeDamagedDiaries();

  expect(folder.list()).toEqual(["rill.db"]);
});

describe.each([
  ["reading the old file", "read", "rill.db"],
  ["making the new file", "open", "rill-repaired.db"],
  ["setting the old file aside", "rename", "rill.db"],
  ["putting the new file in place", "rename", "rill-repaired.db"],
])("a repair that stops at %s", (_, step, name) => {
  async function nextLaunch() {
    const folder = await folderWith(zeroPage(file, 1));
    const failing = (...names) => {
      if (names[0] === name) throw new Error("Stopped");
      return folder[step](...names);
    };
    expect(diaryStorage({ ...folder, [step]: failing }).repairDiary).toThrow("Stopped");
    return { folder, storage: diaryStorage(folder) };
  }

  test("leaves the original", async () => {
    const { folder, storage } = await nextLaunch();

    expect(storage.openDiary).toThrow("not a database");
    expect(zeroPage(file, 1).equals(folder.read("rill.db"))).toBe(true);
  });

  test("can be made again", async () => {
    expect((await nextLaunch()).storage.repairDiary()).toBe(450);
  });
});

test.each([
  new Error("database or disk is full"),
  new Error("database is locked"),
  new NewerDatabaseError(),
])("%s is not damage", (error) => {
  expect(isDamage(error)).toBe(false);
});

test("what is deleted after a repair is overwritten, with no restart between", async () => {
  const folder = await folderWith(file);
  const storage = diaryStorage(folder);
  const diary = storage.openDiary();
  storage.repairDiary();

  entries.slice(0, 300).forEach(diary.deleteEntry);

  expect(entriesLeftIn(Buffer.from(folder.read("rill.db")))).toHaveLength(150);
});

test.each([
  [18, 3],
  [60, 1],
  [63, 0],
  [63, 2],
])("a header whose byte %i has become %i counts as damage", async (offset, value) => {
  const storage = diaryStorage(await folderWith(Buffer.from(file).fill(value, offset, offset + 1)));

  const failure = await Promise.resolve()
    .then(() => storage.openDiary().deleteAll())
    .catch((error) => error);

  expect(isDamage(failure)).toBe(true);
});
