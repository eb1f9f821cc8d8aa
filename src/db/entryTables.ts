import { byInstant, type Entry, ENTRY_KINDS, type EntryKind } from "../diary/entry";

import type { SqlConnection, SqlValue } from "./connection";

/** Must stay letter for letter the expression in the `by_local_time` indexes. */
export const LOCAL_TIME = "occurredAt + tzOffsetMin * 60000";

const SHARED_COLUMNS = [
  "id",
  "occurredAt",
  "tzOffsetMin",
  "note",
  "createdAt",
  "updatedAt",
] as const;

/** Columns are named as the entry's fields are. */
const COLUMNS: { [Kind in EntryKind]: (keyof Extract<Entry, { kind: Kind }>)[] } = {
  void: [...SHARED_COLUMNS, "volumeMl", "urgency", "leak", "padChanged"],
  intake: [...SHARED_COLUMNS, "type", "volumeMl"],
  leak: [...SHARED_COLUMNS, "leak", "urgency", "padChanged"],
};

export function tableOf(kind: EntryKind): string {
  return `${kind}_entries`;
}

/** Applies the same clauses to each entry table, and merges what they give by instant. */
export function selectEntries(db: SqlConnection, clauses: string, params: SqlValue[]): Entry[] {
  const entries = ENTRY_KINDS.flatMap((kind) =>
    db.all<Entry>(`SELECT '${kind}' AS kind, * FROM ${tableOf(kind)} ${clauses}`, params),
  );
  for (const entry of entries) {
    // SQLite has no booleans, and gave 0 or 1.
    if (entry.kind !== "intake") entry.padChanged = Boolean(entry.padChanged);
  }
  return entries.sort(byInstant);
}

/** Inserts entries of one kind. One whose id is taken replaces the stored row if `replaceIf`. */
export function upsertEntries(
  db: SqlConnection,
  kind: EntryKind,
  entries: Record<string, SqlValue>[],
  replaceIf = "TRUE",
): void {
  const columns = COLUMNS[kind];
  const updates = columns
    .filter((name) => name !== "id")
    .map((name) => `${name} = excluded.${name}`);
  db.run(
    `INSERT INTO ${tableOf(kind)} (${columns.join()}) VALUES (${columns.map(() => "?").join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()} WHERE ${replaceIf}`,
    valuesOf(entries, columns),
  );
}

/** One entry at a time, so that a long restore does not hold a second copy of them all. */
function* valuesOf(entries: Record<string, SqlValue>[], columns: string[]) {
  for (const entry of entries) yield columns.map((name) => entry[name] ?? null);
}
