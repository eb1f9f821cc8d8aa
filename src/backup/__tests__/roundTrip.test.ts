import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { anyContents } from "../../../test/arbitraries";
import { ALL_TIME, times } from "../../../test/entries";
import { aFile } from "../../../test/fakeServices";
import { writeBackup } from "../../../test/files";
import { fixtureDiary } from "../../../test/fixtures/fixtureDiary";
import { openSqlDiary } from "../../../test/sqlite";
import { english } from "../../../test/texts";
import { readBackup } from "../readBackup";

const version1 = readFileSync("test/fixtures/backup-version-1.json", "utf8");
const version2 = readFileSync("test/fixtures/backup-version-2.json", "utf8");

async function restored(...backups) {
  const { diary } = await openSqlDiary();
  for (const backup of backups) diary.restore(await readBackup(english, aFile(backup)));
  return diary;
}

test("backup, Delete all and restore give back any diary, field for field", async () => {
  await fc.assert(
    fc.asyncProperty(anyContents(), async (contents) => {
      const { diary } = await openSqlDiary();
      diary.restore(contents);

      const file = aFile(writeBackup(diary));
      diary.deleteAll();
      diary.restore(await readBackup(english, file));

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

  diary.restore(await readBackup(english, file));

  expect(diary.countEntries()).toBe(200_000);
});

describe.each([
  [1, version1, fixtureDiary(3)],
  [2, version2, fixtureDiary(4)],
])("a backup of version %i", (_, backup, { entries, presets, settings }) => {
  test("restores whole", async () => {
    const diary = await restored(backup);

    expect(diary.entriesIn(ALL_TIME)).toEqual(entries);
    expect(diary.presets()).toEqual(presets);
    expect(diary.settings()).toEqual({
      ...settings,
      disclaimerAccepted: false,
      lastExportRangeDays: 3,
    });
  });

  test("changes nothing when it is restored twice", async () => {
    expect(writeBackup(await restored(backup, backup))).toBe(writeBackup(await restored(backup)));
  });
});

test("version 2 is the format that is written, without its spaces", async () => {
  const written = writeBackup(await restored(version2));

  expect(JSON.parse(written)).toEqual(JSON.parse(version2));
  expect(written).toHaveLength(JSON.stringify(JSON.parse(version2)).length);
});

test("a backup of version 1, which has no name, leaves the one on the phone", async () => {
  expect((await restored(version2, version1)).settings().patientName).toBe("Name O'Surname-Ü");
});
