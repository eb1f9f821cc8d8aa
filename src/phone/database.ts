import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";

import type { DatabaseFolder, OpenDatabase } from "../db/diaryStorage";

/** Where expo-sqlite keeps its files, on both phones. */
const directory = () => new Directory(Paths.document, "SQLite");
const file = (name: string) => new File(directory(), name);

export const databaseFolder: DatabaseFolder = {
  list: () =>
    directory().exists
      ? directory()
          .list()
          .map(({ name }) => name)
      : [],
  open: (name) => connectionTo(openDatabaseSync(name, { useNewConnection: true })),
  read: (name) => file(name).bytesSync(),
  rename: (from, to) => file(from).rename(to),
  remove: (name) => file(name).delete(),
};

/** The synchronous API throughout: the asynchronous one runs calls in no fixed order. */
function connectionTo(db: SQLiteDatabase): OpenDatabase {
  return {
    exec: (sql) => db.execSync(sql),
    all: (sql, params = []) => db.getAllSync(sql, params),
    run(sql, paramLists) {
      const statement = db.prepareSync(sql);
      try {
        for (const params of paramLists) statement.executeSync(params);
      } finally {
        statement.finalizeSync();
      }
    },
    close: () => db.closeSync(),
  };
}
