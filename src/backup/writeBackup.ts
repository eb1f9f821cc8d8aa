import type { DiaryRepository } from "../db/repository";
import type { Entry } from "../diary/entry";
import { type LocalDay, toIsoDate } from "../diary/localTime";

import { BACKUP_FORMAT, BACKUP_VERSION, type BackupFile } from "./schema";

export function backupFileName(today: LocalDay): string {
  return `${BACKUP_FORMAT}-${toIsoDate(today)}.json`;
}

/** The whole diary as compact JSON. */
export function writeBackup(diary: DiaryRepository): string {
  const span = diary.span();
  const entries = span ? diary.entriesIn(span) : [];
  const { nightStartMin, nightEndMin, volumeUnit } = diary.settings();

  const backup: BackupFile = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    voids: entries.filter((entry) => entry.kind === "void").map(withoutKind),
    intakes: entries.filter((entry) => entry.kind === "intake").map(withoutKind),
    leaks: entries.filter((entry) => entry.kind === "leak").map(withoutKind),
    presets: diary.presets(),
    settings: { nightStartMin, nightEndMin, volumeUnit },
  };
  return JSON.stringify(backup);
}

/** In the file, the list that a record is in gives its kind. */
function withoutKind<OneKind extends Entry>({ kind, ...record }: OneKind) {
  return record;
}
