import Papa from "papaparse";

import type { Entry } from "../diary/entry";
import { localTimeOf, toIsoDateTime } from "../diary/localTime";

const CSV_HEADER = "kind,local_datetime,type,volume_ml,urgency,leak,pad_changed,note";

/** Excel reads a file without this mark in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const NEWLINE = "\r\n";

/** papaparse's own pattern misses a formula that has a line break in it. */
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

const OPTIONS = {
  newline: NEWLINE,
  quotes: CSV_HEADER.split(",").map((column) => column === "note"),
  escapeFormulae: STARTS_A_FORMULA,
};

/** Written a batch at a time, so that years of rows and cells are never in memory together. */
const BATCH_SIZE = 500;

/** The entries as a spreadsheet, in the order given. */
export function toCsv(entries: readonly Entry[]): string {
  const parts = [BYTE_ORDER_MARK, CSV_HEADER, NEWLINE];
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const rows = entries.slice(start, start + BATCH_SIZE).map(toRow);
    // A join makes one flat string, where + would keep every piece that papaparse added.
    parts.push([Papa.unparse(rows, OPTIONS), NEWLINE].join(""));
  }
  return parts.join("");
}

function toRow(entry: Entry) {
  const drink = entry.kind === "intake" ? entry.type : null;
  const volumeMl = entry.kind === "leak" ? null : entry.volumeMl;
  const symptoms =
    entry.kind === "intake" ? [null, null, null] : [entry.urgency, entry.leak, entry.padChanged];
  return [entry.kind, toIsoDateTime(localTimeOf(entry)), drink, volumeMl, ...symptoms, entry.note];
}
