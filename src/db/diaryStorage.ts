import { configure, type SqlConnection } from "./connection";
import { isDamage } from "./damage";
import { salvage } from "./repair/salvage";
import { openSqlRepository } from "./sqlRepository";

export const DIARY_FILE = "rill.db";
const REPAIRED_FILE = "rill-repaired.db";
const damagedFile = (number: number) => `rill-damaged-${number}.db`;

export type OpenDatabase = SqlConnection & { close(): void };

/** The folder that the database is in, which is kept out of cloud backups. */
export type DatabaseFolder = {
  list(): string[];
  open(name: string): OpenDatabase;
  read(name: string): Uint8Array;
  rename(from: string, to: string): void;
  remove(name: string): void;
};

export type DiaryStorage = ReturnType<typeof diaryStorage>;

export function diaryStorage(folder: DatabaseFolder) {
  // One handle at a time. On Android two handles to a file can share one native object, which is
  // destroyed when either is collected.
  let handle: OpenDatabase | undefined;

  function database(): OpenDatabase {
    if (!handle) {
      undoUnfinishedRepair(folder);
      handle = folder.open(DIARY_FILE);
      configure(handle);
    }
    return handle;
  }

  // Through this, a repository from before a repair goes on to work on the new file.
  const connection: SqlConnection = {
    exec: (sql) => database().exec(sql),
    run: (sql, paramLists) => database().run(sql, paramLists),
    all: (sql, params) => database().all(sql, params),
  };

  return {
    /** Throws if the diary cannot be opened, and may then be called again. */
    openDiary: () => openSqlRepository(connection),

    /** Reads the whole file, so it is for after a failure that does not name its cause. */
    isDiaryDamaged(): boolean {
      try {
        const [first] = connection.all<{ integrity_check: string }>("PRAGMA integrity_check(1)");
        return first?.integrity_check !== "ok";
      } catch (error) {
        return isDamage(error);
      }
    },

    /** Gives the number of entries saved. The old file is set aside only once the new one is whole. */
    repairDiary(): number {
      handle?.close();
      handle = undefined;
      undoUnfinishedRepair(folder);
      const saved = writeRepairedFile(folder);
      move(folder, DIARY_FILE, damagedFile(lastDamagedNumber(folder) + 1));
      move(folder, REPAIRED_FILE, DIARY_FILE);
      return saved;
    },

    /** Removes whatever repairs have set aside. */
    removeDamagedDiaries(): void {
      removeFiles(folder, "rill-");
    },
  };
}

function writeRepairedFile(folder: DatabaseFolder): number {
  removeFiles(folder, REPAIRED_FILE);
  const repaired = folder.open(REPAIRED_FILE);
  try {
    return salvage(folder.read(DIARY_FILE), repaired);
  } finally {
    repaired.close();
  }
}

/** A repair that stopped between its two moves has left no diary. An empty one must not be made. */
function undoUnfinishedRepair(folder: DatabaseFolder): void {
  if (!folder.list().includes(DIARY_FILE)) {
    move(folder, damagedFile(lastDamagedNumber(folder)), DIARY_FILE);
  }
}

function lastDamagedNumber(folder: DatabaseFolder): number {
  const numbers = folder
    .list()
    .map((name) => Number(/^rill-damaged-(\d+)\.db$/.exec(name)?.[1] ?? 0));
  return Math.max(0, ...numbers);
}

/** With its journal, which SQLite would otherwise play back into the next file of that name. */
function move(folder: DatabaseFolder, from: string, to: string): void {
  for (const suffix of ["", "-journal"]) {
    if (folder.list().includes(from + suffix)) folder.rename(from + suffix, to + suffix);
  }
}

function removeFiles(folder: DatabaseFolder, prefix: string): void {
  for (const name of folder.list()) if (name.startsWith(prefix)) folder.remove(name);
}
