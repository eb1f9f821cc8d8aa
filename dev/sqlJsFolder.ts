import type { Database, SqlJsStatic } from "sql.js";

import type { DatabaseFolder, OpenDatabase } from "../src/db/diaryStorage";

import { sqlJsConnection } from "./sqlJsConnection";

/** A folder of SQLite files in memory. `onChange` is called whenever one may have changed. */
export function sqlJsFolder(
  SQL: SqlJsStatic,
  initial: Record<string, Uint8Array>,
  onChange = () => {},
): DatabaseFolder {
  // An open database gives its bytes only when it is asked.
  const files = new Map(Object.entries(initial).map(([name, bytes]) => [name, () => bytes]));

  function read(name: string): Uint8Array {
    return files.get(name)?.() ?? new Uint8Array();
  }

  function write(name: string, bytes: Uint8Array): void {
    files.set(name, () => bytes);
    onChange();
  }

  function remove(name: string): void {
    files.delete(name);
    onChange();
  }

  function open(name: string): OpenDatabase {
    const opened = read(name);
    const database = new SQL.Database(new Uint8Array(opened));
    const connection = sqlJsConnection(database);
    files.set(name, () => bytesOf(database) ?? opened);
    return {
      ...connection,
      run(sql, paramLists) {
        connection.run(sql, paramLists);
        onChange();
      },
      close() {
        write(name, read(name));
        database.close();
      },
    };
  }

  function rename(from: string, to: string): void {
    write(to, read(from));
    remove(from);
  }

  return { list: () => [...files.keys()], open, read, rename, remove };
}

/** Null for a file so damaged that SQLite cannot read it, and so has not changed it either. */
function bytesOf(database: Database): Uint8Array | null {
  try {
    return database.export();
  } catch {
    return null;
  }
}
