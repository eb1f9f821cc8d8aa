import * as fc from "fast-check";

import type { DiaryContents } from "../src/db/repository";
import {
  ACTIVITIES,
  byInstant,
  DRINK_TYPES,
  type Entry,
  type EntryKind,
  type EntryOf,
  isMark,
  LEAK_SIZES,
  MARK_TYPES,
  URGENCIES,
  VOID_LEAKS,
} from "../src/diary/entry";
import { MAX_NOTE_LENGTH, nameFits, PRESET_ML, VOLUME_ML } from "../src/diary/limits";
import { DAY_MS } from "../src/diary/localTime";
import { isValidNight } from "../src/diary/night";
import type { PresetKind } from "../src/diary/presets";
import { VOLUME_UNITS } from "../src/diary/units";

import { NOW } from "./entries";

const PLAIN = { noNullPrototype: true };

/** Any text, rich in the characters that CSV, SQL, HTML and JSON treat specially. */
export const anyNote = fc.string({
  minLength: 1,
  maxLength: MAX_NOTE_LENGTH,
  unit: fc.oneof(
    fc.constantFrom(..."\",;'\\<>&=+-@ \t\r\né💧"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }).filter((char) => char !== "\0"),
  ),
});

const minuteOfDay = fc.integer({ min: 0, max: 1439 });

export const anyNight = fc
  .record({ nightStartMin: minuteOfDay, nightEndMin: minuteOfDay }, PLAIN)
  .filter(isValidNight);

// Ten days and a few fixed instants, so that entries often share a day and sometimes an instant.
const instant = fc.oneof(
  fc.integer({ min: NOW.occurredAt - 10 * DAY_MS, max: NOW.occurredAt }),
  fc.constantFrom(NOW.occurredAt, NOW.occurredAt - DAY_MS, -1),
);

export function anyEntry(id: fc.Arbitrary<string> = fc.uuid()): fc.Arbitrary<Entry> {
  const base = {
    id,
    occurredAt: instant,
    tzOffsetMin: fc.constantFrom(-720, -480, -210, 0, 345, 540, 840),
    note: fc.option(anyNote),
    createdAt: instant,
    updatedAt: instant,
  };
  const volumeMl = fc.option(fc.integer(VOLUME_ML));
  const symptoms = {
    urgency: fc.option(fc.constantFrom(...URGENCIES)),
    activity: fc.option(fc.constantFrom(...ACTIVITIES)),
    padChanged: fc.boolean(),
  };

  const byKind: { [Kind in EntryKind]: fc.Arbitrary<EntryOf<Kind>> } = {
    void: fc.record(
      {
        kind: fc.constant("void"),
        ...base,
        ...symptoms,
        volumeMl,
        leak: fc.constantFrom(...VOID_LEAKS),
      },
      PLAIN,
    ),
    intake: fc.record(
      { kind: fc.constant("intake"), ...base, volumeMl, type: fc.constantFrom(...DRINK_TYPES) },
      PLAIN,
    ),
    leak: fc.record(
      { kind: fc.constant("leak"), ...base, ...symptoms, leak: fc.constantFrom(...LEAK_SIZES) },
      PLAIN,
    ),
    mark: fc.record(
      { kind: fc.constant("mark"), ...base, type: fc.constantFrom(...MARK_TYPES) },
      PLAIN,
    ),
  };
  return fc.oneof(...Object.values(byKind));
}

export const anyEntries = fc
  .uniqueArray(anyEntry(), { selector: ({ id }) => id, maxLength: 40, size: "max" })
  .map((entries) => entries.sort(byInstant));

/** Enough of them to make spells, naps and lone marks. */
export const anyMarks = fc.array(anyEntry().filter(isMark), { maxLength: 30, size: "max" });

function anyPresetList(kind: PresetKind) {
  return fc.array(fc.integer(PRESET_ML), { minLength: 1, maxLength: 6 }).map((values) =>
    values.map((valueMl, sortOrder) => ({
      id: `${kind}-${sortOrder}`,
      kind,
      valueMl,
      sortOrder,
    })),
  );
}

export const anyPresets = fc
  .tuple(anyPresetList("void"), anyPresetList("intake"))
  .map((lists) => lists.flat());

export function anyContents(
  entries: fc.Arbitrary<Entry[]> = anyEntries,
): fc.Arbitrary<DiaryContents> {
  const settings = fc
    .tuple(anyNight, fc.constantFrom(...VOLUME_UNITS), fc.option(anyNote.filter(nameFits)))
    .map(([night, volumeUnit, patientName]) => ({ ...night, volumeUnit, patientName }));
  return fc.record({ entries, presets: anyPresets, settings }, PLAIN);
}
