import * as v from "valibot";

import type { DiaryContents } from "../db/repository";
import { ENTRY_KINDS } from "../diary/entry";
import { withKind } from "../diary/recordSchemas";
import type { Locale } from "../i18n/locale";
import type { PickedFile } from "../services/services";

import { BACKUP_FORMAT, BACKUP_VERSION, listName, MAX_FILE_BYTES, MAX_FILE_MB } from "./format";
import { type BackupFile, backupSchema, labelSchema } from "./schema";

const LISTS = [...ENTRY_KINDS.map(listName), "presets"] as const;

/** The CSV's header, also after a spreadsheet has quoted it or changed its separator. */
const LOOKS_LIKE_OUR_CSV = /^"?kind\W+local_datetime/m;
const BACKUP_OPENING = '{"format":"rill-backup"';
const LOOKS_LIKE_A_BACKUP = /"(tzOffsetMin|valueMl|nightStartMin)"/;
const OPENING_BYTES = 4096;

/** A file that cannot be restored. The message tells the user why. */
export class BadBackupError extends Error {}

/** Checks a whole backup file and gives what it holds. It touches no diary. */
export async function readBackup(
  locale: Locale,
  file: Omit<PickedFile, "discard">,
): Promise<DiaryContents> {
  const { t } = locale;
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new BadBackupError(t("backup.problems.tooLarge", { max: MAX_FILE_MB }));
  }
  const backup = validate(locale, parse(locale, decode(locale, await file.read())));
  const entries = ENTRY_KINDS.flatMap((kind) =>
    backup[listName(kind)].map((record) => withKind(kind, record)),
  );
  return { entries, presets: backup.presets, settings: backup.settings };
}

function decode({ t }: Locale, bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut inside a character is reported as cut short.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    // UTF-16 puts a NUL beside each letter.
    const opening = new TextDecoder().decode(bytes.subarray(0, OPENING_BYTES)).replaceAll("\0", "");
    throw new BadBackupError(
      t(`backup.problems.${namesTheFormat(opening) ? "notUtf8" : "notBackup"}`),
    );
  }
}

function parse({ t }: Locale, text: string): unknown {
  if (!namesTheFormat(text)) throw new BadBackupError(t(`backup.problems.${whatElseItIs(text)}`));
  try {
    return JSON.parse(text);
  } catch {
    throw new BadBackupError(t("backup.problems.cutShort"));
  }
}

function namesTheFormat(text: string): boolean {
  return text.includes(`"${BACKUP_FORMAT}"`);
}

function whatElseItIs(text: string) {
  if (text.trim() === "") return "empty";
  if (LOOKS_LIKE_OUR_CSV.test(text)) return "csv";
  return LOOKS_LIKE_A_BACKUP.test(text) || BACKUP_OPENING.startsWith(text)
    ? "cutShort"
    : "notBackup";
}

function validate(locale: Locale, json: unknown): BackupFile {
  const { t } = locale;
  if (!v.is(labelSchema, json)) throw new BadBackupError(t("backup.problems.notBackup"));
  if (typeof json.version === "number" && json.version > BACKUP_VERSION) {
    throw new BadBackupError(t("backup.problems.newer"));
  }

  const schema = backupSchema(json.version, (reason, values) =>
    t(`backup.reasons.${reason}`, { ...values }),
  );
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) {
    const [{ path = [], message }] = result.issues;
    throw invalid(
      locale,
      path.map(({ key }) => key),
      message,
    );
  }
  for (const list of LISTS) refuseRepeatedIds(locale, list, result.output[list]);
  return result.output;
}

function refuseRepeatedIds(locale: Locale, list: string, records: { id: string }[]): void {
  const { t } = locale;
  const seen = new Set<string>();
  records.forEach(({ id }, index) => {
    if (seen.has(id)) throw invalid(locale, [list, index, "id"], t("backup.reasons.duplicate"));
    seen.add(id);
  });
}

function invalid(locale: Locale, path: unknown[], reason: string): BadBackupError {
  const { t } = locale;
  return new BadBackupError(
    t("backup.problems.invalid", { place: describePlace(locale, path), reason }),
  );
}

/** Void 3, field “volumeMl” */
function describePlace({ t, formatNumber }: Locale, path: unknown[]): string {
  const [key, index, field] = path;
  const list = LISTS.find((name) => name === key);
  if (!list || typeof index !== "number") {
    return t("backup.places.field", { field: path.join(".") });
  }

  const record = t(`backup.places.${list}`, { number: formatNumber(index + 1) });
  return field ? t("backup.places.recordField", { record, field: String(field) }) : record;
}
