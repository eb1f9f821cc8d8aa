import * as v from "valibot";

import {
  ACTIVITIES,
  DRINK_TYPES,
  type EntryKind,
  type FieldsOf,
  LEAK_SIZES,
  MARK_TYPES,
  URGENCIES,
  VOID_LEAKS,
} from "../diary/entry";
import {
  type Limits,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  nameFits,
  noteFits,
  PRESET_ML,
  PRESETS_PER_KIND,
  VOLUME_ML,
} from "../diary/limits";
import { DAY_MINUTES } from "../diary/localTime";
import { isValidNight } from "../diary/night";
import { type Preset, PRESET_KINDS, presetList } from "../diary/presets";
import { VOLUME_UNITS } from "../diary/units";
import { t } from "../i18n/t";

import { BACKUP_FORMAT, BACKUP_VERSION, type ListName } from "./format";

/** The instants whose date, at any offset, has a four-digit year. */
const INSTANT: Limits = {
  min: Date.parse("0000-01-02T00:00:00Z"),
  max: Date.parse("9999-12-30T00:00:00Z"),
};
const OFFSET_MIN: Limits = { min: -18 * 60, max: 18 * 60 };
const MINUTE_OF_DAY: Limits = { min: 0, max: DAY_MINUTES - 1 };

function wholeNumber(
  { min, max }: Limits,
  message: string = t("backup.reasons.number", { min, max }),
) {
  return v.pipe(
    v.number(message),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}

function oneOf<const Choices extends v.PicklistOptions>(choices: Choices) {
  return v.picklist(choices, t("backup.reasons.choice", { choices: choices.join(", ") }));
}

/** Keys that are not listed are dropped. */
function record<const Fields extends v.ObjectEntries>(fields: Fields) {
  return v.object(fields, ({ input }) =>
    t(input === undefined ? "backup.reasons.missing" : "backup.reasons.record"),
  );
}

function listOf<const Fields extends v.ObjectEntries>(fields: Fields) {
  return v.array(record(fields), t("backup.reasons.list"));
}

function hasEnoughOfEachKind(presets: Preset[]): boolean {
  return PRESET_KINDS.map((kind) => presetList(presets, kind).length).every(
    (count) => count >= PRESETS_PER_KIND.min && count <= PRESETS_PER_KIND.max,
  );
}

// SQLite on iOS would drop whatever follows a NUL.
const text = v.pipe(v.string(t("backup.reasons.text")), v.excludes("\0", t("backup.reasons.text")));
const id = v.pipe(text, v.nonEmpty(t("backup.reasons.missing")));
const instant = wholeNumber(INSTANT, t("backup.reasons.instant"));
const volumeMl = v.nullable(wholeNumber(VOLUME_ML));
const symptoms = {
  urgency: v.nullable(oneOf(URGENCIES)),
  padChanged: v.boolean(t("backup.reasons.flag")),
};
const activity = v.nullable(oneOf(ACTIVITIES));
const patientName = v.nullable(
  v.pipe(text, v.check(nameFits, t("backup.reasons.length", { max: MAX_NAME_LENGTH }))),
);

const entry = {
  id,
  occurredAt: instant,
  tzOffsetMin: wholeNumber(OFFSET_MIN),
  note: v.nullable(
    v.pipe(text, v.check(noteFits, t("backup.reasons.length", { max: MAX_NOTE_LENGTH }))),
  ),
  createdAt: instant,
  updatedAt: instant,
};

const voidFields = { ...entry, ...symptoms, volumeMl, leak: oneOf(VOID_LEAKS) };
const leakFields = { ...entry, ...symptoms, leak: oneOf(LEAK_SIZES) };

const entryLists = {
  voids: listOf({ ...voidFields, activity }),
  intakes: listOf({ ...entry, type: oneOf(DRINK_TYPES), volumeMl }),
  leaks: listOf({ ...leakFields, activity }),
  marks: listOf({ ...entry, type: oneOf(MARK_TYPES) }),
} satisfies { [Kind in EntryKind as ListName<Kind>]: v.GenericSchema<unknown, FieldsOf<Kind>[]> };

/** Enough to tell a Rill backup of any version from other JSON. */
export const labelSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

const backupSchema = record({
  format: v.literal(BACKUP_FORMAT),
  version: oneOf([1, BACKUP_VERSION]),
  ...entryLists,
  presets: v.pipe(
    listOf({
      id,
      kind: oneOf(PRESET_KINDS),
      valueMl: wholeNumber(PRESET_ML),
      sortOrder: wholeNumber({ min: 0, max: 9999 }),
    }),
    v.check(hasEnoughOfEachKind, t("backup.reasons.presetCount", PRESETS_PER_KIND)),
  ),
  settings: v.pipe(
    record({
      nightStartMin: wholeNumber(MINUTE_OF_DAY),
      nightEndMin: wholeNumber(MINUTE_OF_DAY),
      volumeUnit: oneOf(VOLUME_UNITS),
      // A file without it leaves the name on the phone as it is.
      patientName: v.exactOptional(patientName),
    }),
    v.forward(
      v.check((settings) => isValidNight(settings), t("backup.reasons.night")),
      ["nightEndMin"],
    ),
  ),
});

/** Version 1 has no marks, and does not say what the user was doing at a leak. */
const version1Schema = record({
  ...backupSchema.entries,
  voids: listOf({ ...voidFields, activity: v.optional(activity, null) }),
  leaks: listOf({ ...leakFields, activity: v.optional(activity, null) }),
  marks: v.optional(entryLists.marks, []),
});

export function schemaOf(version: unknown): v.GenericSchema<unknown, BackupFile> {
  return version === 1 ? version1Schema : backupSchema;
}

export type BackupFile = v.InferOutput<typeof backupSchema>;
