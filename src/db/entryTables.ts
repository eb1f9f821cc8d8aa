import {
  byInstant,
  type Entry,
  ENTRY_KINDS,
  type EntryFacts,
  type EntryKind,
  NOT_FACTS,
  type PerField,
} from "../diary/entry";
import { joined } from "../diary/lists";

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
  const byKind = kinds.map((kind) =>
    asKind<Entry>(kind, db.all(`SELECT * FROM ${tableOf(kind)} ${clauses}`, params)),
  );
  return joined(byKind).sort(byInstant);
}

/**
 * A month has thousands of cells, which cross from SQLite far sooner as JSON, a list a column.
 * One statement repeats `clauses` for each kind, so their parameters must be numbered.
 */
export function selectFacts(db: SqlConnection, clauses: string, params: SqlValue[]): EntryFacts[] {
  const selects = ENTRY_KINDS.map((kind) => {
    const lists = Object.keys(COLUMNS[kind])
      .filter((name) => !NOT_FACTS.some((other) => other === name))
      .map((name) => `'${name}', json_group_array(${name})`);
    return `SELECT '${kind}' AS kind, json_object(${lists.join()}) AS json FROM ${tableOf(kind)} ${clauses}`;
  });
  const byKind = db
    .all<{ kind: EntryKind; json: string }>(selects.join(" UNION ALL "), params)
    .map(({ kind, json }) => asKind<EntryFacts>(kind, rowsOf(JSON.parse(json))));
  return joined(byKind).sort((a, b) => a.occurredAt - b.occurredAt);
}

type Row = Record<string, SqlValue>;

function rowsOf(columns: Record<string, SqlValue[]>): Row[] {
  const rows: Row[] = [];
  for (const [name, values] of Object.entries(columns)) {
    values.forEach((value, index) => ((rows[index] ??= {})[name] = value));
  }
  return rows;
}

function asKind<Item>(kind: EntryKind, rows: Row[]): Item[] {
  for (const row of rows) row.kind = kind;
  for (const [name, type] of Object.entries(COLUMNS[kind])) {
    // SQLite has no booleans, and gave 0 or 1.
    if (type === "flag") rows.forEach((row) => (row[name] = Boolean(row[name])));
  }
  return rows as Item[];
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
