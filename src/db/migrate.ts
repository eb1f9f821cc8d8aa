import { inTransaction, type SqlConnection } from "./connection";
import { DamagedDiaryError } from "./damage";
import { MIGRATIONS } from "./migrations";

const HIGHEST_CREDIBLE_VERSION = 255;

/** The file was written by a later release, whose format this one could damage. */
export class NewerDatabaseError extends Error {}

/** Runs all pending migrations in one transaction, so a failure leaves the file as it was. */
export function migrate(db: SqlConnection): void {
  const [header] = db.all<{ user_version: number }>("PRAGMA user_version");
  const current = header?.user_version ?? 0;
  if (current > HIGHEST_CREDIBLE_VERSION) {
    throw new DamagedDiaryError(`Database version ${current}`);
  }
  if (current > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${current}`);

  const pending = MIGRATIONS.filter(({ version }) => version > current);
  if (pending.length === 0) return;

  inTransaction(db, () => {
    for (const { version, sql } of pending) {
      db.exec(sql);
      db.exec(`PRAGMA user_version = ${version}`);
    }
  });
}
