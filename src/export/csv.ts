import Papa from "papaparse";

import type { Entry, PerField } from "../diary/entry";
import { localTimeOf, toIsoDateTime } from "../diary/localTime";

const COLUMNS = [
  "kind",
  "local_datetime",
  "type",
  "volume_ml",
  "urgency",
  "leak",
  "pad_changed",
  "note",
] as const;
type Column = (typeof COLUMNS)[number];

/** The instant and the offset make `local_datetime` together. The rest is bookkeeping. */
const SHARED = {
  note: "note",
  occurredAt: null,
  tzOffsetMin: null,
  id: null,
  createdAt: null,
  updatedAt: null,
} as const;
const SYMPTOMS = {
  urgency: "urgency",
  leak: "leak",
  activity: "type",
  padChanged: "pad_changed",
} as const;

/** The column that each field is copied to. */
const COLUMN_OF: PerField<Column | null> = {
  void: { ...SHARED, ...SYMPTOMS, volumeMl: "volume_ml" },
  intake: { ...SHARED, type: "type", volumeMl: "volume_ml" },
  leak: { ...SHARED, ...SYMPTOMS },
  mark: { ...SHARED, type: "type" },
};

/** Excel reads a file without this mark in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const NEWLINE = "\r\n";

/** papaparse's own pattern misses a formula that has a line break in it. */
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

const OPTIONS = {
  newline: NEWLINE,
  header: false,
  columns: [...COLUMNS],
  quotes: COLUMNS.map((column) => column === "note"),
  escapeFormulae: STARTS_A_FORMULA,
};

/** Written a batch at a time, so that years of rows and cells are never in memory together. */
const BATCH_SIZE = 500;

/** The entries as a spreadsheet, in the order given. */
export function toCsv(entries: readonly Entry[]): string {
  const parts = [BYTE_ORDER_MARK, COLUMNS.join(), NEWLINE];
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const rows = entries.slice(start, start + BATCH_SIZE).map(toRow);
    // A join makes one flat string, where + would keep every piece that papaparse added.
    parts.push([Papa.unparse(rows, OPTIONS), NEWLINE].join(""));
  }
  return parts.join("");
}

function toRow(entry: Entry) {
  const fields: Record<string, unknown> = entry;
  const row: Partial<Record<Column, unknown>> = {
    kind: entry.kind,
    local_datetime: toIsoDateTime(localTimeOf(entry)),
  };
  for (const [field, column] of Object.entries(COLUMN_OF[entry.kind])) {
    if (column) row[column] = fields[field];
  }
  return row;
}
