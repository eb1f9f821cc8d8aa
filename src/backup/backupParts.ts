import * as v from "valibot";

import { DamagedDiaryError } from "../db/damage";
import { inBatches } from "../db/inBatches";
import type { DiaryReader } from "../db/repository";
import { ENTRY_KINDS, type PerField } from "../diary/entry";
import { type LocalDay, toIsoDate } from "../diary/localTime";
import { recordSchemas } from "../diary/recordSchemas";
import type { FilePart } from "../store/useDiaryFile";

import { BACKUP_FORMAT, BACKUP_VERSION, listName, MAX_FILE_BYTES } from "./format";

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

/** The whole diary as compact JSON, in parts. Throws rather than end a file that Rill would refuse. */
export function* backupParts(diary: DiaryReader): Generator<FilePart> {
  let bytes = 0;
  for (const part of jsonParts(diary)) {
    bytes += new TextEncoder().encode(part.text).length;
    if (bytes > MAX_FILE_BYTES) throw new BackupTooLargeError();
    yield part;
  }
}

function* jsonParts(diary: DiaryReader): Generator<FilePart> {
  const schemas = recordSchemas();
  const opening = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    presets: checked(schemas.presets, diary.presets()),
    settings: checked(schemas.settings, diary.settings()),
  });

  // Without its closing brace, so that the lists can follow.
  yield { text: opening.slice(0, -1), entries: 0 };
  for (const kind of ENTRY_KINDS) {
    yield { text: `,"${listName(kind)}":[`, entries: 0 };
    const schema = v.array(schemas.entries[kind]);
    const fields = Object.keys(WRITTEN[kind]);
    let separator = "";
    for (const batch of inBatches(diary, [kind])) {
      const withoutBrackets = JSON.stringify(checked(schema, batch), fields).slice(1, -1);
      yield { text: separator + withoutBrackets, entries: batch.length };
      separator = ",";
    }
    yield { text: "]", entries: 0 };
  }
  yield { text: "}", entries: 0 };
}

/** The value as a restore would read it, which leaves out whatever a backup does not hold. */
function checked<Schema extends v.GenericSchema>(schema: Schema, value: unknown) {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new DamagedDiaryError("A stored value is out of its limits");
  return result.output;
}
