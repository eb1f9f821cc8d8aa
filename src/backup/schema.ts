import * as v from "valibot";

import type { DiaryContents } from "../db/repository";
import type { EntryKind, FieldsOf } from "../diary/entry";
import { type Explain, recordSchemas, schemaParts } from "../diary/recordSchemas";

import { BACKUP_FORMAT, BACKUP_VERSION, type ListName } from "./format";

/** Enough to tell a Rill backup of any version from other JSON. */
export const labelSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

export type BackupFile = Omit<DiaryContents, "entries"> & {
  [Kind in EntryKind as ListName<Kind>]: FieldsOf<Kind>[];
};

export function backupSchema(
  version: unknown,
  explain: Explain,
): v.GenericSchema<unknown, BackupFile> {
  const { record, listOf, oneOf } = schemaParts(explain);
  const { entries, presets, settings } = recordSchemas(explain);
  const fields = {
    version: oneOf([1, BACKUP_VERSION]),
    voids: listOf(entries.void),
    intakes: listOf(entries.intake),
    leaks: listOf(entries.leak),
    marks: listOf(entries.mark),
    presets,
    settings,
  };
  if (version !== 1) return record(fields);

  // Version 1 has no marks, and does not say what the user was doing at a leak.
  const activity = v.optional(entries.leak.entries.activity, null);
  return record({
    ...fields,
    voids: listOf(record({ ...entries.void.entries, activity })),
    leaks: listOf(record({ ...entries.leak.entries, activity })),
    marks: v.optional(fields.marks, []),
  });
}
