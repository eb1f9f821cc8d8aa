import type { Entry, EntryFacts, EntryKind, IntakeEntry, MarkEntry } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import type { Preset } from "../diary/presets";
import type { DayRange } from "../diary/ranges";
import type { Settings } from "../diary/settings";

export type Direction = "earlier" | "later";

/** What a backup carries from one phone to the next. */
export type DiaryContents = {
  entries: Entry[];
  presets: Preset[];
  settings: Pick<Settings, "nightStartMin" | "nightEndMin" | "volumeUnit"> &
    Partial<Pick<Settings, "patientName">>;
};

/** All that a screen may do with the diary by itself. */
export interface DiaryReader {
  /** The entries whose local date is in the range, earliest instant first. */
  entriesIn(range: DayRange): Entry[];
  /** Their facts alone, which are much quicker to read. */
  factsIn(range: DayRange): EntryFacts[];
  /** The marks among them. */
  marksIn(range: DayRange): MarkEntry[];
  /** The entries of some kinds from one instant to another, both included, earliest first. */
  entriesBetween(from: number, to: number, kinds: EntryKind[]): Entry[];
  /** The last entries up to an instant, latest first. */
  latestEntries(count: number, until: number): Entry[];
  /** The same, of drinks alone. */
  latestDrinks(count: number, until: number): IntakeEntry[];
  /** From the first local date with an entry to the last. */
  span(): DayRange | null;
  /** That last date alone. */
  lastDay(): LocalDay | null;
  /**
   * The date reached by walking `count` entries from `from`, which is included. The walk stops at
   * the end of the diary, and gives null if it meets no entry at all. It passes over any
   * that is not of the given kinds.
   */
  dayReached(
    from: LocalDay,
    direction: Direction,
    count: number,
    kinds?: EntryKind[],
  ): LocalDay | null;
  countEntries(range?: DayRange): number;
  /** The `updatedAt` of every entry of a kind, by id. */
  updateTimes(kind: EntryKind): Map<string, number>;
  /** Void presets, then intake presets, each in order. */
  presets(): Preset[];
  settings(): Settings;
}

/** The stored diary. A write that returns is on disk, and one that throws has changed nothing. */
export interface DiaryRepository extends DiaryReader {
  /** Adds the entry, or replaces the one with its id. */
  saveEntry(entry: Entry): void;
  deleteEntry(entry: Entry): void;
  /** Changes the given settings and, if presets are given, replaces all of those. */
  savePreferences(changes: { settings?: Partial<Settings>; presets?: Preset[] }): void;
  /** Merges entries by id, where the later `updatedAt` wins, and takes presets and settings. */
  restore(contents: DiaryContents): void;
  /** Removes every entry and restores the defaults. An accepted notice stays accepted. */
  deleteAll(): void;
}
