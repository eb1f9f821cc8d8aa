import initSqlJs from "sql.js";

import { addEntries } from "../dev/samples/samples";
import { sqlJsConnection } from "../dev/sqlJsConnection";
import { sqlJsFolder } from "../dev/sqlJsFolder";
import { type DatabaseFolder, DIARY_FILE } from "../src/db/diaryStorage";
import { openSqlRepository } from "../src/db/sqlRepository";
import type { Entry } from "../src/diary/entry";
import type { Settings } from "../src/diary/settings";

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

/** The database file of a diary whose notice has been accepted. */
export async function fileOf(entries: Entry[], settings: Partial<Settings> = {}): Promise<Buffer> {
  const { diary, fileBytes } = await openSqlDiary();
  addEntries(diary, entries);
  diary.savePreferences({ settings: { disclaimerAccepted: true, ...settings } });
  return fileBytes();
}

export const PAGE_BYTES = 4096;

/** Pages count from 1, as in SQLite. */
export function zeroPage(file: Buffer, page: number): Buffer {
  return Buffer.from(file).fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);
}

export async function folderWith(file: Uint8Array): Promise<DatabaseFolder> {
  return sqlJsFolder(await initSqlJs(), { [DIARY_FILE]: file });
}
