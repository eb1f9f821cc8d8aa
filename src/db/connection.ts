/** A boolean is stored as 0 or 1. */
export type SqlValue = string | number | boolean | null;

/** The little that the diary needs from a synchronous SQLite driver. */
export interface SqlConnection {
  /** Runs statements that take no parameters. */
  exec(sql: string): void;
  /** Prepares one statement and runs it once for each list of parameters. */
  run(sql: string, paramLists: Iterable<SqlValue[]>): void;
  all<Row>(sql: string, params?: SqlValue[]): Row[];
}

/** Transactions do not nest. */
export function inTransaction(db: SqlConnection, work: () => void): void {
  db.exec("BEGIN IMMEDIATE");
  try {
    work();
    db.exec("COMMIT");
  } catch (error) {
    try {
      db.exec("ROLLBACK");
    } catch {
      // After a full disk SQLite has rolled back already. The first error is the one to report.
    }
    throw error;
  }
}

/** These hold only for one connection. */
export function configure(db: SqlConnection): void {
  // Without this, a deleted note stays readable in the file's free pages.
  db.exec("PRAGMA secure_delete = ON");
  // Up to 16 MB, so that a long restore keeps the index of ids in memory.
  db.exec("PRAGMA cache_size = -16000");
}
