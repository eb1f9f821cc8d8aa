import { readFileSync } from "node:fs";

import { aLeak, ALL_TIME, at } from "../../../test/entries";
import { fixtureDiary, fixturePath } from "../../../test/fixtures/fixtureDiary";
import { openDatabase, openSqlDiary } from "../../../test/sqlite";
import { NewerDatabaseError } from "../migrate";
import { MIGRATIONS } from "../migrations";
import { openSqlRepository } from "../sqlRepository";

const openFixture = (version) => openDatabase(readFileSync(fixturePath(version)));

describe.each(MIGRATIONS)("a database of version $version", ({ version }) => {
  test("opens whole", async () => {
    const diary = openSqlRepository((await openFixture(version)).connection);

    const found = {
      entries: diary.entriesIn(ALL_TIME),
      presets: diary.presets(),
      settings: diary.settings(),
    };

    expect(found).toEqual(fixtureDiary(version));
  });

  test("ends with the same tables as a new one", async () => {
    const schemaOf = ({ connection }) =>
      connection.all("SELECT sql FROM sqlite_schema ORDER BY name");
    const old = await openFixture(version);

    openSqlRepository(old.connection);

    expect(schemaOf(old)).toEqual(schemaOf(await openSqlDiary()));
  });
});

test("a database from before leaks takes one", async () => {
  const diary = openSqlRepository((await openFixture(1)).connection);
  const leak = aLeak(at("2027-01-08 09:00"));

  diary.saveEntry(leak);

  expect(diary.latestEntries(1, Number.MAX_SAFE_INTEGER)).toEqual([leak]);
});

test("a migration that fails leaves the file as it was, earlier migrations included", async () => {
  const { connection, fileBytes } = await openFixture(1);
  connection.exec("ALTER TABLE settings ADD COLUMN volumeUnit TEXT");
  const before = fileBytes();

  expect(() => openSqlRepository(connection)).toThrow("duplicate column");
  expect(fileBytes().equals(before)).toBe(true);
});

test("a database from a newer version is refused and left alone", async () => {
  const { connection, fileBytes } = await openFixture(1);
  connection.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = fileBytes();

  expect(() => openSqlRepository(connection)).toThrow(NewerDatabaseError);
  expect(fileBytes().equals(before)).toBe(true);
});

test.each([1, MIGRATIONS.length])(
  "a damaged file of version %i is refused, not made anew",
  async (version) => {
    const { connection } = await openDatabase(
      readFileSync(fixturePath(version)).fill("x", 100, 4096),
    );

    expect(() => openSqlRepository(connection)).toThrow("malformed");
    expect(() => connection.all("SELECT * FROM sqlite_schema")).toThrow("malformed");
  },
);
