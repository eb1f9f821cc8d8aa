import type { Preset } from "../diary/presets";
import { asLanguage, defaultSettings, type Settings } from "../diary/settings";

import type { SqlConnection } from "./connection";
import { DamagedDiaryError } from "./damage";

/** Columns are named as the settings are. */
const SETTINGS_COLUMNS = Object.keys(defaultSettings) as (keyof Settings)[];

export function selectSettings(db: SqlConnection): Settings {
  const [row] = db.all<Settings>(`SELECT ${SETTINGS_COLUMNS.join()} FROM settings`);
  if (!row) throw new DamagedDiaryError("The settings row is missing");
  return {
    ...row,
    disclaimerAccepted: Boolean(row.disclaimerAccepted),
    // No constraint lists the languages, so that adding one needs no migration.
    language: asLanguage(row.language),
    pageLanguage: asLanguage(row.pageLanguage),
  };
}

export function updateSettings(db: SqlConnection, changes: Partial<Settings>): void {
  const settings = { ...selectSettings(db), ...changes };
  const assignments = SETTINGS_COLUMNS.map((name) => `${name} = ?`);
  const values = SETTINGS_COLUMNS.map((name) => settings[name]);
  db.run(`UPDATE settings SET ${assignments.join()}`, [values]);
}

export function selectPresets(db: SqlConnection): Preset[] {
  return db.all<Preset>("SELECT * FROM presets ORDER BY kind DESC, sortOrder");
}

export function replacePresets(db: SqlConnection, presets: Preset[]): void {
  db.exec("DELETE FROM presets");
  db.run(
    "INSERT INTO presets (id, kind, valueMl, sortOrder) VALUES (?, ?, ?, ?)",
    presets.map(({ id, kind, valueMl, sortOrder }) => [id, kind, valueMl, sortOrder]),
  );
}
