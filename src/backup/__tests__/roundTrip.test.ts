import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { anyContents } from "../../../test/arbitraries";
import { ALL_TIME, times } from "../../../test/entries";
import { aFile } from "../../../test/fakeServices";
import { fixtureDiary } from "../../../test/fixtures/fixtureDiary";
import { openSqlDiary } from "../../../test/sqlite";
import { readBackup } from "../readBackup";
import { writeBackup } from "../writeBackup";

const version1 = readFileSync("test/fixtures/backup-version-1.json", "utf8");

test("backup, Delete all and restore give back any diary, field for field", async () => {
  await fc.assert(
    fc.asyncProperty(anyContents(), async (contents) => {
      const { diary } = await openSqlDiary();
      diary.restore(contents);

      const file = aFile(writeBackup(diary));
      diary.deleteAll();
      diary.restore(await readBackup(file));

      expect(diary.entriesIn(ALL_TIME)).toEqual(contents.entries);
      expect(diary.presets()).toEqual(contents.presets);
      expect(diary.settings()).toMatchObject(contents.settings);
    }),
  );
});

test("200,000 entries restore", async () => {
  const backup = JSON.parse(version1);
  const voids = times(200_000, (index) => ({ ...backup.voids[0], id: String(index) }));
  const file = aFile(JSON.stringify({ ...backup, voids, intakes: [], leaks: [] }));
  const { diary } = await openSqlDiary();

  diary.restore(await readBackup(file));

  expect(diary.countEntries()).toBe(200_000);
});

describe("a backup of version 1", () => {
  async function restored() {
    const { diary } = await openSqlDiary();
    diary.restore(await readBackup(aFile(version1)));
    return diary;
  }

  test("restores whole", async () => {
    expect((await restored()).entriesIn(ALL_TIME)).toEqual(fixtureDiary(3).entries);
  });

  test("is the format that is written, without its spaces", async () => {
    const written = writeBackup(await restored());

    expect(JSON.parse(written)).toEqual(JSON.parse(version1));
    expect(written).toHaveLength(JSON.stringify(JSON.parse(version1)).length);
  });

  test("changes nothing when it is restored twice", async () => {
    const diary = await restored();
    const once = writeBackup(diary);

    diary.restore(await readBackup(aFile(version1)));

    expect(writeBackup(diary)).toBe(once);
  });
});
