import { entriesOfKind, ENTRY_KINDS, isDrink, isMark } from "../diary/entry";
import { dayOf, endOf, type LocalTime, localTimeAt } from "../diary/localTime";
import { defaultPresets } from "../diary/presets";
import type { DayRange } from "../diary/ranges";
import { defaultSettings } from "../diary/settings";

import { configure, inTransaction, type SqlConnection } from "./connection";
import { LOCAL_TIME, selectEntries, selectFacts, tableOf, upsertEntries } from "./entryTables";
import { migrate } from "./migrate";
import { replacePresets, selectPresets, selectSettings, updateSettings } from "./preferenceTables";
import type { DiaryRepository, Direction } from "./repository";

const LATEST = "WHERE occurredAt <= ? ORDER BY occurredAt DESC, createdAt DESC, id DESC LIMIT ?";
const IN_RANGE = `WHERE ${LOCAL_TIME} BETWEEN ?1 AND ?2`;
const boundsOf = ({ first, last }: DayRange) => [localTimeAt(first), endOf(last)];

/** Brings the database up to date and returns the diary in it. Throws rather than reset a file. */
export function openSqlRepository(db: SqlConnection): DiaryRepository {
  configure(db);
  migrate(db);
  // A damaged file fails on its first real read, which should be here and not in a screen.
  selectSettings(db);

  const lastDay = () => walk(db, Number.MAX_SAFE_INTEGER, "earlier", 1);

  return {
    entriesIn: (range) => selectEntries(db, IN_RANGE, boundsOf(range)),

    factsIn: (range) => selectFacts(db, IN_RANGE, boundsOf(range)),

    marksIn: (range) => selectEntries(db, IN_RANGE, boundsOf(range), ["mark"]).filter(isMark),

    entriesBetween: (from, to, kinds) =>
      selectEntries(db, "WHERE occurredAt BETWEEN ? AND ?", [from, to], kinds),

    latestEntries: (count, until) =>
      selectEntries(db, LATEST, [until, count]).reverse().slice(0, count),

    latestDrinks: (count, until) =>
      selectEntries(db, LATEST, [until, count], ["intake"]).filter(isDrink).reverse(),

    span() {
      const first = walk(db, Number.MIN_SAFE_INTEGER, "later", 1);
      const last = lastDay();
      return first === null || last === null ? null : { first, last };
    },

    lastDay,

    dayReached(from, direction, count, kinds) {
      const start = direction === "later" ? localTimeAt(from) : endOf(from);
      return walk(db, start, direction, count, kinds);
    },

    countEntries(range) {
      const where = range ? IN_RANGE : "";
      const counts = ENTRY_KINDS.map((kind) => `(SELECT count(*) FROM ${tableOf(kind)} ${where})`);
      const sql = `SELECT ${counts.join(" + ")} AS total`;
      const [row] = db.all<{ total: number }>(sql, range ? boundsOf(range) : []);
      return row?.total ?? 0;
    },

    updateTimes(kind) {
      const sql = `SELECT id, updatedAt FROM ${tableOf(kind)}`;
      const rows = db.all<{ id: string; updatedAt: number }>(sql);
      return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
    },

    presets: () => selectPresets(db),

    settings: () => selectSettings(db),

    saveEntry: (entry) => upsertEntries(db, entry.kind, [entry]),

    deleteEntry: ({ kind, id }) => db.run(`DELETE FROM ${tableOf(kind)} WHERE id = ?`, [[id]]),

    savePreferences({ settings, presets }) {
      inTransaction(db, () => {
        if (settings) updateSettings(db, settings);
        if (presets) replacePresets(db, presets);
      });
    },

    restore({ entries, presets, settings }) {
      inTransaction(db, () => {
        for (const kind of ENTRY_KINDS) {
          upsertEntries(db, kind, entriesOfKind(entries, kind), "excluded.updatedAt > updatedAt");
        }
        replacePresets(db, presets);
        updateSettings(db, settings);
      });
    },

    deleteAll() {
      inTransaction(db, () => {
        for (const kind of ENTRY_KINDS) db.exec(`DELETE FROM ${tableOf(kind)}`);
        replacePresets(db, defaultPresets);
        const { disclaimerAccepted } = selectSettings(db);
        updateSettings(db, { ...defaultSettings, disclaimerAccepted });
      });
      try {
        db.exec("VACUUM");
      } catch {
        // The entries are gone and their bytes zeroed. The file only stays larger than it need be.
      }
    },
  };
}

/** The day of the last of up to `count` entries from `start`, read from the indexes alone. */
function walk(
  db: SqlConnection,
  start: LocalTime,
  direction: Direction,
  count: number,
  kinds = ENTRY_KINDS,
) {
  const { beyond, order, furthest } = WALKS[direction];
  const times = kinds.map(
    (kind) => `SELECT ${LOCAL_TIME} AS time FROM ${tableOf(kind)} WHERE time ${beyond} ?1`,
  );
  const [row] = db.all<{ time: LocalTime | null }>(
    `SELECT ${furthest}(time) AS time
     FROM (${times.join(" UNION ALL ")} ORDER BY time ${order} LIMIT ?2)`,
    [start, count],
  );
  const time = row?.time ?? null;
  return time === null ? null : dayOf(time);
}

const WALKS = {
  earlier: { beyond: "<=", order: "DESC", furthest: "min" },
  later: { beyond: ">=", order: "ASC", furthest: "max" },
};
