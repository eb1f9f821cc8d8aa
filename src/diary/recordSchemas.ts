import * as v from "valibot";

import {
  ACTIVITIES,
  DRINK_TYPES,
  type Entry,
  type EntryKind,
  type FieldsOf,
  LEAK_SIZES,
  MARK_TYPES,
  URGENCIES,
  VOID_LEAKS,
} from "./entry";
import {
  lengthOfText,
  type Limits,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  PRESET_ML,
  PRESETS_PER_KIND,
  VOLUME_ML,
} from "./limits";
import { DAY_MINUTES } from "./localTime";
import { isValidNight } from "./night";
import { type Preset, PRESET_KINDS, presetList } from "./presets";
import { VOLUME_UNITS } from "./units";

type Reason =
  | "missing"
  | "record"
  | "list"
  | "number"
  | "instant"
  | "choice"
  | "flag"
  | "text"
  | "length"
  | "presetCount"
  | "night";

/** Puts into words why a value is not allowed. */
export type Explain = (reason: Reason, values?: Record<string, string | number>) => string;

/** The instants whose date, at any offset, has a four-digit year. */
const INSTANT: Limits = {
  min: Date.parse("0000-01-02T00:00:00Z"),
  max: Date.parse("9999-12-30T00:00:00Z"),
};
const OFFSET_MIN: Limits = { min: -18 * 60, max: 18 * 60 };
const MINUTE_OF_DAY: Limits = { min: 0, max: DAY_MINUTES - 1 };
const SORT_ORDER: Limits = { min: 0, max: 9999 };

/** valibot's building blocks, each with its reason. */
export function schemaParts(explain: Explain) {
  // SQLite on iOS would drop whatever follows a NUL.
  const text = v.pipe(v.string(explain("text")), v.excludes("\0", explain("text")));

  return {
    text,
    textUpTo: (max: number) =>
      v.pipe(
        text,
        v.check((value) => lengthOfText(value) <= max, explain("length", { max })),
      ),
    wholeNumber: ({ min, max }: Limits, message = explain("number", { min, max })) =>
      v.pipe(
        v.number(message),
        v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
      ),
    oneOf: <const Choices extends v.PicklistOptions>(choices: Choices) =>
      v.picklist(choices, explain("choice", { choices: choices.join(", ") })),
    /** Keys that are not listed are dropped. */
    record: <const Fields extends v.ObjectEntries>(fields: Fields) =>
      v.object(fields, ({ input }) => explain(input === undefined ? "missing" : "record")),
    listOf: <const Item extends v.GenericSchema>(item: Item) => v.array(item, explain("list")),
  };
}

/** What a sound entry, preset or setting is. A backup and a repair both go by this. */
export function recordSchemas(explain: Explain = (reason) => reason) {
  const { text, textUpTo, wholeNumber, oneOf, record, listOf } = schemaParts(explain);

  const id = v.pipe(text, v.nonEmpty(explain("missing")));
  const instant = wholeNumber(INSTANT, explain("instant"));
  const volumeMl = v.nullable(wholeNumber(VOLUME_ML));
  const shared = {
    id,
    occurredAt: instant,
    tzOffsetMin: wholeNumber(OFFSET_MIN),
    note: v.nullable(textUpTo(MAX_NOTE_LENGTH)),
    createdAt: instant,
    updatedAt: instant,
  };
  const symptoms = {
    urgency: v.nullable(oneOf(URGENCIES)),
    activity: v.nullable(oneOf(ACTIVITIES)),
    padChanged: v.boolean(explain("flag")),
  };
  const preset = record({
    id,
    kind: oneOf(PRESET_KINDS),
    valueMl: wholeNumber(PRESET_ML),
    sortOrder: wholeNumber(SORT_ORDER),
  });

  return {
    entries: {
      void: record({ ...shared, ...symptoms, volumeMl, leak: oneOf(VOID_LEAKS) }),
      intake: record({ ...shared, type: oneOf(DRINK_TYPES), volumeMl }),
      leak: record({ ...shared, ...symptoms, leak: oneOf(LEAK_SIZES) }),
      mark: record({ ...shared, type: oneOf(MARK_TYPES) }),
    } satisfies { [Kind in EntryKind]: v.GenericSchema<unknown, FieldsOf<Kind>> },
    preset,
    presets: v.pipe(
      listOf(preset),
      v.check(hasEnoughOfEachKind, explain("presetCount", PRESETS_PER_KIND)),
    ),
    settings: v.pipe(
      record({
        nightStartMin: wholeNumber(MINUTE_OF_DAY),
        nightEndMin: wholeNumber(MINUTE_OF_DAY),
        volumeUnit: oneOf(VOLUME_UNITS),
        // A backup without it leaves the name on the phone as it is.
        patientName: v.exactOptional(v.nullable(textUpTo(MAX_NAME_LENGTH))),
      }),
      v.forward(
        v.check((settings) => isValidNight(settings), explain("night")),
        ["nightEndMin"],
      ),
    ),
  };
}

function hasEnoughOfEachKind(presets: Preset[]): boolean {
  return PRESET_KINDS.map((kind) => presetList(presets, kind).length).every(
    (count) => count >= PRESETS_PER_KIND.min && count <= PRESETS_PER_KIND.max,
  );
}

/** Makes an entry of a checked record, in place, since a long diary should not be copied again. */
export function withKind(kind: EntryKind, record: FieldsOf<EntryKind>): Entry {
  return Object.assign(record, { kind }) as Entry;
}
