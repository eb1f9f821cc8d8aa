import {
  byInstant,
  type Entry,
  ENTRY_KINDS,
  type EntryFacts,
  type EntryKind,
  NOT_FACTS,
  type PerField,
} from "../diary/entry";

import type { SqlConnection, SqlValue } from "./connection";

/** Must stay letter for letter the expression in the `by_local_time` indexes. */
export const LOCAL_TIME = "occurredAt + tzOffsetMin * 60000";

const SHARED_COLUMNS = {
  id: "text",
  occurredAt: "integer",
  tzOffsetMin: "integer",
  note: "text",
  createdAt: "integer",
  updatedAt: "integer",
} as const;

const SYMPTOM_COLUMNS = {
  urgency: "integer",
  leak: "text",
  activity: "text",
  padChanged: "flag",
} as const;

/** Columns are named as the entry's fields are. */
const COLUMNS: PerField<"text" | "integer" | "flag"> = {
  void: { ...SHARED_COLUMNS, ...SYMPTOM_COLUMNS, volumeMl: "integer" },
  intake: { ...SHARED_COLUMNS, type: "text", volumeMl: "integer" },
  leak: { ...SHARED_COLUMNS, ...SYMPTOM_COLUMNS },
  mark: { ...SHARED_COLUMNS, type: "text" },
};

export function tableOf(kind: EntryKind): string {
  return `${kind}_entries`;
}

/** Applies the same clauses to each kind's table, and merges what they give by instant. */
export function selectEntries(
  db: SqlConnection,
  clauses: string,
  params: SqlValue[],
  kinds = ENTRY_KINDS,
): Entry[] {
  return kinds.flatMap((kind) => selectRows<Entry>(db, kind, "*", clauses, params)).sort(byInstant);
}

export function selectFacts(db: SqlConnection, clauses: string, params: SqlValue[]): EntryFacts[] {
  return ENTRY_KINDS.flatMap((kind) => {
    const facts = Object.keys(COLUMNS[kind]).filter(
      (name) => !NOT_FACTS.some((other) => other === name),
    );
    return selectRows<EntryFacts>(db, kind, facts.join(), clauses, params);
  }).sort((a, b) => a.occurredAt - b.occurredAt);
}

function selectRows<Row>(
  db: SqlConnection,
  kind: EntryKind,
  columns: string,
  clauses: string,
  params: SqlValue[],
): Row[] {
  const rows = db.all<Record<string, SqlValue>>(
    `SELECT ${columns} FROM ${tableOf(kind)} ${clauses}`,
    params,
  );
  for (const row of rows) row.kind = kind;
  for (const [name, type] of Object.entries(COLUMNS[kind])) {
    // SQLite has no booleans, and gave 0 or 1.
    if (type === "flag") rows.forEach((row) => (row[name] = Boolean(row[name])));
  }
  return rows as Row[];
}

/** Inserts entries of one kind. One whose id is taken replaces the stored row if `replaceIf`. */
export function upsertEntries(
  db: SqlConnection,
  kind: EntryKind,
  entries: Record<string, SqlValue>[],
  replaceIf = "TRUE",
): void {
  const columns = Object.keys(COLUMNS[kind]);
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
