import initSqlJs from "sql.js";

import { sqlJsConnection } from "../dev/sqlJsConnection";
import { openSqlRepository } from "../src/db/sqlRepository";

/** A real SQLite database in memory, empty or from the bytes of a file. */
export async function openDatabase(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  // A copy, because sql.js writes into the bytes that it is given.
  const database = new Database(bytes && Uint8Array.from(bytes));
  return { connection: sqlJsConnection(database), fileBytes: () => Buffer.from(database.export()) };
}

export async function openSqlDiary() {
  const database = await openDatabase();
  return { ...database, diary: openSqlRepository(database.connection) };
}
