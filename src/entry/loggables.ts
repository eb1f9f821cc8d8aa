import { type Entry, isMark, MARK_TYPES, type Moment, newEntry } from "../diary/entry";

/** What a user can log, as they see it: the two marks are separate things. */
export const LOGGABLES = ["void", "intake", "leak", ...MARK_TYPES] as const;
export type Loggable = (typeof LOGGABLES)[number];

export function loggableOf(entry: Entry): Loggable {
  return isMark(entry) ? entry.type : entry.kind;
}

export function newLoggable(what: Loggable, id: string, moment: Moment): Entry {
  return what === "up" || what === "bed"
    ? { ...newEntry("mark", id, moment), type: what }
    : newEntry(what, id, moment);
}
