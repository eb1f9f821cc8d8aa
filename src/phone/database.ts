import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection } from "../db/connection";
import type { DiaryRepository } from "../db/repository";
import { openSqlRepository } from "../db/sqlRepository";

// One handle for the life of the app. On Android two handles to a file can share one native
// object, which is destroyed when either is collected.
let database: SQLiteDatabase | undefined;

export function openDiary(): DiaryRepository {
  database ??= openDatabaseSync("rill.db", { useNewConnection: true });
  return openSqlRepository(connectionTo(database));
}

/** The synchronous API throughout: the asynchronous one runs calls in no fixed order. */
function connectionTo(db: SQLiteDatabase): SqlConnection {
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
  };
}
