import { aVoid } from "../../../test/entries";
import { openDatabase } from "../../../test/sqlite";
import { diaryStorage } from "../../db/diaryStorage";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));

/** A new launch of the app, with real SQLite behind the part of expo-sqlite that it may use. */
async function launch() {
  jest.resetModules();
  const { connection } = await openDatabase();
  const openStatements = new Set();
  const { openDatabaseSync } = jest.requireMock("expo-sqlite");
  openDatabaseSync.mockReturnValue({
    execSync: connection.exec,
    getAllSync: connection.all,
    prepareSync(sql) {
      openStatements.add(sql);
      return {
        executeSync: (params) => connection.run(sql, [params]),
        finalizeSync: () => openStatements.delete(sql),
      };
    },
  });
  const { databaseFolder } = jest.requireActual("../database");
  return {
    ...diaryStorage(databaseFolder),
    databaseFolder,
    openDatabaseSync,
    openStatements,
    connection,
  };
}

test("the file is opened once, on a connection of its own, however often the diary is", async () => {
  const { openDiary, openDatabaseSync } = await launch();

  openDiary();
  openDiary();

  expect(openDatabaseSync.mock.calls).toEqual([["rill.db", { useNewConnection: true }]]);
});

test("an entry is written and read through the synchronous API", async () => {
  const diary = (await launch()).openDiary();
  const entry = aVoid({ padChanged: true });

  diary.saveEntry(entry);

  expect(diary.latestEntries(1, Number.MAX_SAFE_INTEGER)).toEqual([entry]);
});

test("a statement is finalised even when it fails", async () => {
  const { openDiary, openStatements } = await launch();

  expect(() => openDiary().saveEntry(aVoid({ volumeMl: 0 }))).toThrow("CHECK constraint");
  expect(openStatements.size).toBe(0);
});

test("deleted content is overwritten, and no write-ahead log keeps it", async () => {
  const { openDiary, connection } = await launch();

  openDiary();

  expect(connection.all("SELECT * FROM pragma_secure_delete, pragma_journal_mode")).toEqual([
    { secure_delete: 1, journal_mode: "delete" },
  ]);
});

test("a file that is set aside stays in the folder that backups leave out", async () => {
  const { databaseFolder } = await launch();
  const { Directory, File, Paths } = jest.requireActual("expo-file-system");
  new Directory(Paths.document, "SQLite").create();
  new File(Paths.document, "SQLite", "rill.db").write("ab");

  databaseFolder.rename("rill.db", "rill-damaged-1.db");

  expect(databaseFolder.list()).toEqual(["rill-damaged-1.db"]);
  expect([...databaseFolder.read("rill-damaged-1.db")]).toEqual([97, 98]);
});
