import * as v from "valibot";

import { ENTRY_KINDS, type EntryKind, type FieldsOf } from "../../diary/entry";
import { PRESETS_PER_KIND } from "../../diary/limits";
import { defaultPresets, type Preset, PRESET_KINDS, presetList } from "../../diary/presets";
import { recordSchemas, withKind } from "../../diary/recordSchemas";
import { defaultSettings, LANGUAGE_CODES } from "../../diary/settings";
import type { SqlConnection } from "../connection";
import { tableOf } from "../entryTables";
import { openSqlRepository } from "../sqlRepository";

import { readRows } from "./readRows";

const language = v.nullable(v.picklist(LANGUAGE_CODES));

/** These are in no backup. The settings' id is the rowid, which leaves a null in the row itself. */
const LANGUAGE_SETTINGS = v.object({ id: v.null(), language, pageLanguage: language });

/** Copies every sound row of a damaged file into an empty database. Gives the number of entries. */
export function salvage(file: Uint8Array, into: SqlConnection): number {
  const diary = openSqlRepository(into);
  const schemas = recordSchemas();
  const rows = [...readRows(file)];

  /** No row is sound in two tables. One from an earlier version lacks its table's last columns. */
  function soundRecords<Checked>(
    table: string,
    schema: v.GenericSchema<unknown, Checked>,
  ): Checked[] {
    const columns = into.all<{ name: string }>(`PRAGMA table_info(${table})`);
    return rows.flatMap((row) => {
      const fields = Object.fromEntries(
        columns.map(({ name }, index) => [name, row[index] ?? null]),
      );
      const candidate = {
        ...fields,
        padChanged: Boolean(fields.padChanged),
        volumeUnit: fields.volumeUnit ?? defaultSettings.volumeUnit,
      };
      const result = v.safeParse(schema, candidate, { abortEarly: true });
      return result.success ? [result.output] : [];
    });
  }

  diary.restore({
    entries: ENTRY_KINDS.flatMap((kind) =>
      soundRecords<FieldsOf<EntryKind>>(tableOf(kind), schemas.entries[kind]).map((record) =>
        withKind(kind, record),
      ),
    ),
    presets: asWholeLists(soundRecords("presets", schemas.preset)),
    settings: soundRecords("settings", schemas.settings)[0] ?? defaultSettings,
  });
  const [languages] = soundRecords("settings", LANGUAGE_SETTINGS);
  diary.savePreferences({ settings: { ...languages, disclaimerAccepted: true } });
  return diary.countEntries();
}

function asWholeLists(found: Preset[]): Preset[] {
  const presets = [...new Map(found.map((preset) => [preset.id, preset])).values()];
  return PRESET_KINDS.flatMap((kind) => {
    const list = presetList(presets, kind).slice(0, PRESETS_PER_KIND.max);
    return list.length > 0 ? list : presetList(defaultPresets, kind);
  });
}
