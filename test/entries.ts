import {
  type IntakeEntry,
  type LeakEntry,
  type MarkEntry,
  type Moment,
  newEntry,
  type VoidEntry,
} from "../src/diary/entry";
import { dayOf, type LocalDay, type LocalTime, MINUTE_MS } from "../src/diary/localTime";
import type { DayRange } from "../src/diary/ranges";

/** From "2027-01-07 14:00", with or without seconds. */
export function localTime(text: string): LocalTime {
  return Date.parse(`${text.replace(" ", "T")}Z`);
}

export function day(date: string): LocalDay {
  return dayOf(localTime(`${date} 00:00`));
}

export function days(first: string, last = first): DayRange {
  return { first: day(first), last: day(last) };
}

/** The moment at which a wall clock with that offset read that time. */
export function at(text: string, tzOffsetMin = 0): Moment {
  return { occurredAt: localTime(text) - tzOffsetMin * MINUTE_MS, tzOffsetMin };
}

/** When the app starts in a test, unless the test says otherwise. */
export const NOW = at("2027-01-07 14:00");

export const ALL_TIME = days("0000-01-01", "9999-12-31");

const THIS_MORNING = at("2027-01-07 09:00");

let lastId = 0;

export function aVoid(fields: Partial<VoidEntry> = {}): VoidEntry {
  return { ...newEntry("void", `void-${++lastId}`, THIS_MORNING), ...fields };
}

export function aDrink(fields: Partial<IntakeEntry> = {}): IntakeEntry {
  return { ...newEntry("intake", `drink-${++lastId}`, THIS_MORNING), ...fields };
}

export function aLeak(fields: Partial<LeakEntry> = {}): LeakEntry {
  return { ...newEntry("leak", `leak-${++lastId}`, THIS_MORNING), ...fields };
}

export function aMark(fields: Partial<MarkEntry> = {}): MarkEntry {
  return { ...newEntry("mark", `mark-${++lastId}`, THIS_MORNING), ...fields };
}

/** A moment in January 2027, from "4 23:00". */
export function jan(dateAndTime: string): Moment {
  return at(`2027-01-${dateAndTime.padStart(8, "0")}`);
}

export const voidAt = (when: string, volumeMl: number | null = null) =>
  aVoid({ ...jan(when), volumeMl });
export const bedAt = (when: string) => aMark({ ...jan(when), type: "bed" });
export const upAt = (when: string) => aMark({ ...jan(when), type: "up" });

/** Six voids from morning to evening on each of those dates of January 2027. */
export function usualDays(...dates: number[]): VoidEntry[] {
  const hours = ["07:00", "10:00", "13:00", "16:00", "19:00", "21:30"];
  return dates.flatMap((date) => hours.map((hour) => voidAt(`${date} ${hour}`)));
}

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
