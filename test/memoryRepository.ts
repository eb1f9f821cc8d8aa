import type { DiaryRepository } from "../src/db/repository";
import { spanOf } from "../src/diary/days";
import {
  byInstant,
  entriesOfKind,
  type Entry,
  ENTRY_KINDS,
  type EntryFacts,
  entryKey,
  isDrink,
  isMark,
  NOT_FACTS,
} from "../src/diary/entry";
import { localDayOf } from "../src/diary/localTime";
import { defaultPresets, PRESET_KINDS, presetList } from "../src/diary/presets";
import type { DayRange } from "../src/diary/ranges";
import { defaultSettings } from "../src/diary/settings";

/** The diary without a database. It passes the same contract suite as the SQL repository. */
export function memoryRepository(): DiaryRepository & { failNextWrite(): void } {
  const entries = new Map<string, Entry>();
  let presets = defaultPresets;
  let settings = defaultSettings;
  let shouldFail = false;

  const inOrder = () => [...entries.values()].sort(byInstant);
  const latestFirst = (until: number) =>
    inOrder()
      .filter(({ occurredAt }) => occurredAt <= until)
      .reverse();
  const entriesIn = ({ first, last }: DayRange) =>
    inOrder().filter((entry) => localDayOf(entry) >= first && localDayOf(entry) <= last);

  function write(change: () => unknown): void {
    if (shouldFail) {
      shouldFail = false;
      throw new Error("database or disk is full");
    }
    change();
  }

  return {
    failNextWrite: () => void (shouldFail = true),

    entriesIn,
    factsIn: (range) => entriesIn(range).map(factsOf),
    entriesBetween: (from, to, kinds) =>
      inOrder().filter(
        ({ kind, occurredAt }) => kinds.includes(kind) && occurredAt >= from && occurredAt <= to,
      ),
    marksIn: (range) => entriesIn(range).filter(isMark),
    latestEntries: (count, until) => latestFirst(until).slice(0, count),
    latestDrinks: (count, until) => latestFirst(until).filter(isDrink).slice(0, count),
    span: () => spanOf(inOrder()),
    lastDay: () => spanOf(inOrder())?.last ?? null,
    dayReached(from, direction, count, kinds = ENTRY_KINDS) {
      const sign = direction === "later" ? 1 : -1;
      const ahead = inOrder()
        .filter(({ kind }) => kinds.includes(kind))
        .map(localDayOf)
        .filter((day) => (day - from) * sign >= 0);
      return (
        ahead
          .sort((a, b) => (a - b) * sign)
          .slice(0, count)
          .at(-1) ?? null
      );
    },
    countEntries: (range) => (range ? entriesIn(range).length : entries.size),
    updateTimes(kind) {
      const ofKind = entriesOfKind(inOrder(), kind);
      return new Map(ofKind.map(({ id, updatedAt }) => [id, updatedAt]));
    },
    presets: () => PRESET_KINDS.flatMap((kind) => presetList(presets, kind)),
    settings: () => ({ ...settings }),

    saveEntry: (entry) => write(() => entries.set(entryKey(entry), entry)),
    deleteEntry: (entry) => write(() => entries.delete(entryKey(entry))),
    savePreferences: (changes) =>
      write(() => {
        settings = { ...settings, ...changes.settings };
        presets = changes.presets ?? presets;
      }),
    restore: (contents) =>
      write(() => {
        for (const entry of contents.entries) {
          const stored = entries.get(entryKey(entry));
          if (!stored || entry.updatedAt > stored.updatedAt) entries.set(entryKey(entry), entry);
        }
        settings = { ...settings, ...contents.settings };
        presets = contents.presets;
      }),
    deleteAll: () =>
      write(() => {
        entries.clear();
        settings = { ...defaultSettings, disclaimerAccepted: settings.disclaimerAccepted };
        presets = defaultPresets;
      }),
  };
}

function factsOf(entry: Entry): EntryFacts {
  const facts = { ...entry };
  for (const name of NOT_FACTS) Reflect.deleteProperty(facts, name);
  return facts;
}
