import type { EntryKind } from "../diary/entry";

export const BACKUP_FORMAT = "rill-backup";
export const BACKUP_VERSION = 2;

/** A restore takes about six times the file's size in memory. */
export const MAX_FILE_MB = 64;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

/** In the file, the list that a record is in gives its kind: `voids`, `intakes` and so on. */
export type ListName<Kind extends EntryKind = EntryKind> = `${Kind}s`;

export function listName<Kind extends EntryKind>(kind: Kind): ListName<Kind> {
  return `${kind}s`;
}
