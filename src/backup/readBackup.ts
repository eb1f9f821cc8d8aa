import * as v from "valibot";

import type { DiaryContents } from "../db/repository";
import { type Entry, ENTRY_KINDS } from "../diary/entry";
import { formatNumber } from "../i18n/numbers";
import { t } from "../i18n/t";
import type { PickedFile } from "../services/services";

import { BACKUP_VERSION, listName } from "./format";
import { type BackupFile, labelSchema, schemaOf } from "./schema";

const MAX_FILE_MB = 128;
const LISTS = [...ENTRY_KINDS.map(listName), "presets"] as const;

/** The CSV's header, also after a spreadsheet has quoted it or changed its separator. */
const LOOKS_LIKE_OUR_CSV = /^"?kind\W+local_datetime/m;
const BACKUP_OPENING = '{"format":"rill-backup"';
const LOOKS_LIKE_A_BACKUP = /"(rill-backup|tzOffsetMin|valueMl|nightStartMin)"/;

/** A file that cannot be restored. The message tells the user why. */
export class BadBackupError extends Error {}

/** Checks a whole backup file and gives what it holds. It touches no diary. */
export async function readBackup(file: Omit<PickedFile, "discard">): Promise<DiaryContents> {
  if (file.sizeBytes > MAX_FILE_MB * 2 ** 20) {
    throw new BadBackupError(t("backup.problems.tooLarge", { max: MAX_FILE_MB }));
  }
  const backup = validate(parse(decode(await file.read())));
  const entries = ENTRY_KINDS.flatMap((kind) =>
    // The checked records are fresh copies already, and a long diary should not be copied again.
    backup[listName(kind)].map((record) => Object.assign(record, { kind }) as Entry),
  );
  return { entries, presets: backup.presets, settings: backup.settings };
}

function decode(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut inside a character is reported as cut short.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BadBackupError(t("backup.problems.notUtf8"));
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BadBackupError(t(`backup.problems.${whyNotJson(text)}`));
  }
}

function whyNotJson(text: string) {
  if (text.trim() === "") return "empty";
  if (LOOKS_LIKE_OUR_CSV.test(text)) return "csv";
  return LOOKS_LIKE_A_BACKUP.test(text) || BACKUP_OPENING.startsWith(text)
    ? "cutShort"
    : "notBackup";
}

function validate(json: unknown): BackupFile {
  if (!v.is(labelSchema, json)) throw new BadBackupError(t("backup.problems.notBackup"));
  if (typeof json.version === "number" && json.version > BACKUP_VERSION) {
    throw new BadBackupError(t("backup.problems.newer"));
  }

  const result = v.safeParse(schemaOf(json.version), json, { abortEarly: true });
  if (!result.success) {
    const [{ path = [], message }] = result.issues;
    throw invalid(
      path.map(({ key }) => key),
      message,
    );
  }
  for (const list of LISTS) refuseRepeatedIds(list, result.output[list]);
  return result.output;
}

function refuseRepeatedIds(list: string, records: { id: string }[]): void {
  const seen = new Set<string>();
  records.forEach(({ id }, index) => {
    if (seen.has(id)) throw invalid([list, index, "id"], t("backup.reasons.duplicate"));
    seen.add(id);
  });
}

function invalid(path: unknown[], reason: string): BadBackupError {
  return new BadBackupError(t("backup.problems.invalid", { place: describePlace(path), reason }));
}

/** Void 3, field “volumeMl” */
function describePlace(path: unknown[]): string {
  const [key, index, field] = path;
  const list = LISTS.find((name) => name === key);
  if (!list || typeof index !== "number") {
    return t("backup.places.field", { field: path.join(".") });
  }

  const record = t(`backup.places.${list}`, { number: formatNumber(index + 1) });
  return field ? t("backup.places.recordField", { record, field: String(field) }) : record;
}
