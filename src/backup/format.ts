import type { EntryKind } from "../diary/entry";

export const BACKUP_FORMAT = "rill-backup";
export const BACKUP_VERSION = 2;

/** In the file, the list that a record is in gives its kind: `voids`, `intakes` and so on. */
export type ListName<Kind extends EntryKind = EntryKind> = `${Kind}s`;

export function listName<Kind extends EntryKind>(kind: Kind): ListName<Kind> {
  return `${kind}s`;
}
