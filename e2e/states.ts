import { readFileSync } from "node:fs";

import initSqlJs from "sql.js";

import { threeDays } from "../dev/samples/threeDays";
import { sqlJsConnection } from "../dev/sqlJsConnection";
import { openSqlRepository } from "../src/db/sqlRepository";
import { NOW } from "../test/entries";
import { fileOf, zeroPage } from "../test/sqlite";

import type { Preview } from "./preview";

type Reach = (app: Preview) => Promise<unknown>;

const empty = (...taps: (string | RegExp)[]) => withSample(undefined, ...taps);
const filled = (...taps: (string | RegExp)[]) => withSample("three-days", ...taps);

const REFUSE_VOIDS = `CREATE TRIGGER refuse BEFORE INSERT ON void_entries BEGIN SELECT RAISE(FAIL, 'full'); END`;

/** Every screen and state, and how a user reaches it. */
export const STATES: Record<string, Reach[]> = {
  notice: [(app) => app.launch(), shows("Got it")],
  "log-empty": [empty()],
  log: [withSample("month")],
  "log-toast": [filled("Void")],
  "log-toasts": [filled("Got up", /Water, 400 mL/, "Delete", "Void")],
  "log-failed": [withDatabase(REFUSE_VOIDS), taps("Got it", "Void", "Void", "Void")],
  help: [empty("How to use Rill")],
  "void-sheet": [empty("Void", "Add details", "Add 200 mL", "Add 50 mL", "Urgency 2, moderate")],
  "void-over-limit": [empty("Void", "Add details", "2", "5", "0", "0"), shows("Max 2000 mL")],
  "void-in-future": [empty("Void", "Add details"), picks(/^Time/, "23:00"), shows("Delete")],
  "time-picker": [empty("Leak", /^Time/)],
  "drink-sheet": [filled("Drink", "Coffee")],
  "drink-ounces": [empty("Settings", "US fl oz", "Log", "Drink", "Add 8 fl oz")],
  "leak-sheet": [empty("Leak")],
  "mark-sheet": [withSample("marked-nights", /^Today at 0?8:00/)],
  "history-empty": [empty("History")],
  history: [filled("History")],
  "history-add": [filled("History", "Add entry")],
  "history-forgotten": [filled("History", "Add entry", "Drink")],
  "history-deleted": [filled("History", /^Today at 0?3:05/, "Delete")],
  "history-jumped": [withSample("month", "History"), picks("Go to date", "2026-12-20")],
  "chart-empty": [empty("Chart")],
  "chart-day": [filled("Chart", "Previous day", "Intake mL")],
  "chart-elsewhere": [filled("Chart", "Week", "Previous week"), shows("Show them")],
  chart: [withSample("marked-nights", "Chart", "Week")],
  "chart-days": [withSample("marked-nights", "Chart", "Week"), shows("Wed 6")],
  "chart-month": [withSample("month", "Chart", "Month", "Previous month")],
  "chart-hours": [filled("Chart", "Week", "Hour by hour"), shows(/^0?7:00( AM)?$/)],
  "export-empty": [empty("Chart", "Export"), previewed],
  export: [withSample("marked-nights", "Chart", "Export"), previewed],
  "export-cut": [filled("Chart", "Export", "Last 3 days"), previewed],
  "export-name": [empty("Chart", "Export", /^Name on the pages/)],
  "export-custom": [withSample("month", "Chart", "Month", "Export", "Custom"), previewed],
  "export-too-long": [withSample("5001", "History", "Export", "All", "Share PDF"), previewed],
  settings: [empty("Settings")],
  languages: [empty("Settings", /^Language/)],
  "settings-data": [empty("Settings"), shows("Restore from backup")],
  "settings-about": [empty("Settings"), shows(/^Rill \d/)],
  "presets-deleted": [empty("Settings", "Delete void preset 50 mL", "Delete void preset 100 mL")],
  "preset-sheet": [empty("Settings", "Edit void preset 50 mL")],
  "night-invalid": [empty("Settings", /^Night window/), picks(/^Ends/, "22:00")],
  "delete-all": [
    empty("Settings", /^Delete all data/),
    (app) => app.control(/^Type/).fill("delete"),
  ],
  privacy: [empty("Settings", "Privacy policy")],
  "backup-where": [empty("Settings", /^Save backup/)],
  restore: [
    filled("Settings"),
    (app) => app.chooseBackup(readFileSync("test/fixtures/backup-version-2.json")),
    shows("Entries"),
  ],
  "restore-refused": [
    empty("Settings"),
    (app) => app.chooseBackup(Buffer.from("kind,local_datetime")),
    shows(/CSV export/),
  ],
  damaged: [withZeroedPage(1), shows("Repair diary")],
  repaired: [withZeroedPage(2), taps("Repair diary"), shows("Continue")],
  "repair-sheet": [withZeroedPage(3), taps("Void"), shows("Repair diary")],
  "newer-database": [withDatabase("PRAGMA user_version = 99"), shows("Retry")],
};

/** Those that the app reaches by way of an error, which it reports to the console. */
export const ERROR_STATES = ["log-failed", "repaired", "repair-sheet"];

export async function reach(app: Preview, steps: Reach[]) {
  for (const step of steps) await step(app);
}

function withSample(sample: string | undefined, ...names: (string | RegExp)[]): Reach {
  return async (app) => {
    await app.start(sample);
    await app.tap(...names);
  };
}

function withDatabase(sql: string): Reach {
  return async (app) => {
    const db = new (await initSqlJs()).Database();
    openSqlRepository(sqlJsConnection(db));
    db.exec(sql);
    await app.launchWithDatabase(db.export());
  };
}

function withZeroedPage(page: number): Reach {
  return async (app) => app.launchWithDatabase(zeroPage(await fileOf(threeDays(NOW)), page));
}

function taps(...names: string[]): Reach {
  return (app) => app.tap(...names);
}

function picks(name: string | RegExp, value: string): Reach {
  return (app) => app.pick(name, value);
}

function shows(text: string | RegExp): Reach {
  return ({ page }) => page.getByText(text, { exact: true }).last().scrollIntoViewIfNeeded();
}

function previewed({ page }: Preview) {
  return page
    .getByRole("img", { name: /^Preview/ })
    .first()
    .waitFor();
}
