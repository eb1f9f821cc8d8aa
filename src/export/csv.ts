import Papa from "papaparse";

import { inBatches } from "../db/inBatches";
import type { DiaryReader } from "../db/repository";
import { type Entry, ENTRY_KINDS, type PerField } from "../diary/entry";
import { endOf, localDayOf, localTimeAt, localTimeOf, toIsoDateTime } from "../diary/localTime";
import { type DayRange, includesDay } from "../diary/ranges";
import type { FilePart } from "../store/useDiaryFile";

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

/** The entries of a range as a spreadsheet, in parts. */
export function* csvParts(diary: DiaryReader, range: DayRange): Generator<FilePart> {
  // A local date is never a whole day from its instant.
  const instants = { from: localTimeAt(range.first - 1), to: endOf(range.last + 1) };
  const isInRange = (entry: Entry) => includesDay(range, localDayOf(entry));

  yield { text: BYTE_ORDER_MARK + COLUMNS.join() + NEWLINE, entries: 0 };
  for (const batch of inBatches(diary, ENTRY_KINDS, instants)) {
    const rows = batch.filter(isInRange).map(toRow);
    if (rows.length === 0) continue;
    yield { text: Papa.unparse(rows, OPTIONS) + NEWLINE, entries: rows.length };
  }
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
