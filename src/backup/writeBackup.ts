import * as v from "valibot";

import { DamagedDiaryError } from "../db/damage";
import type { DiaryRepository } from "../db/repository";
import { entriesOfKind, type Entry, ENTRY_KINDS, type PerField } from "../diary/entry";
import { type LocalDay, toIsoDate } from "../diary/localTime";

import { BACKUP_FORMAT, BACKUP_VERSION, listName, MAX_FILE_BYTES } from "./format";
import { backupSchema } from "./schema";

const SHARED = {
  id: true,
  occurredAt: true,
  tzOffsetMin: true,
  note: true,
  createdAt: true,
  updatedAt: true,
} as const;

const SYMPTOMS = { urgency: true, leak: true, activity: true, padChanged: true } as const;

/** Spelt out, so that a new field cannot reach the file without a new version of the format. */
const WRITTEN: PerField<true> = {
  void: { ...SHARED, ...SYMPTOMS, volumeMl: true },
  intake: { ...SHARED, type: true, volumeMl: true },
  leak: { ...SHARED, ...SYMPTOMS },
  mark: { ...SHARED, type: true },
};

export function backupFileName(today: LocalDay): string {
  return `${BACKUP_FORMAT}-${toIsoDate(today)}.json`;
}

export class BackupTooLargeError extends Error {}

/** The whole diary as compact JSON. Throws rather than write a file that Rill would refuse. */
export function writeBackup(diary: DiaryRepository): string {
  const span = diary.span();
  const entries = span ? diary.entriesIn(span) : [];
  const { nightStartMin, nightEndMin, volumeUnit, patientName } = diary.settings();
  const lists = ENTRY_KINDS.map((kind) => [
    listName(kind),
    entriesOfKind(entries, kind).map(recordOf),
  ]);
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...Object.fromEntries(lists),
    presets: diary.presets(),
    settings: { nightStartMin, nightEndMin, volumeUnit, patientName },
  };
  if (!v.is(backupSchema(BACKUP_VERSION, String), backup))
    {throw new DamagedDiaryError("A stored value is out of its limits");}

  const json = JSON.stringify(backup);
  if (new TextEncoder().encode(json).length > MAX_FILE_BYTES) throw new BackupTooLargeError();
  return json;
}

function recordOf(entry: Entry) {
  return Object.fromEntries(
    Object.entries(entry).filter(([field]) => field in WRITTEN[entry.kind]),
  );
}
