import Papa from "papaparse";

import type { Entry } from "../diary/entry";
import { localTimeOf, toIsoDateTime } from "../diary/localTime";

const CSV_HEADER = "kind,local_datetime,type,volume_ml,urgency,leak,pad_changed,note";

/** Excel reads a file without this mark in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const NEWLINE = "\r\n";

/** papaparse's own pattern misses a formula that has a line break in it. */
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/** The entries as a spreadsheet, in the order given. */
export function toCsv(entries: readonly Entry[]): string {
  const rows = Papa.unparse(entries.map(toRow), {
    newline: NEWLINE,
    quotes: CSV_HEADER.split(",").map((column) => column === "note"),
    escapeFormulae: STARTS_A_FORMULA,
  });
  return BYTE_ORDER_MARK + CSV_HEADER + NEWLINE + (rows && rows + NEWLINE);
}

function toRow(entry: Entry) {
  const drink = entry.kind === "intake" ? entry.type : null;
  const volumeMl = entry.kind === "leak" ? null : entry.volumeMl;
  const symptoms =
    entry.kind === "intake" ? [null, null, null] : [entry.urgency, entry.leak, entry.padChanged];
  return [entry.kind, toIsoDateTime(localTimeOf(entry)), drink, volumeMl, ...symptoms, entry.note];
}
