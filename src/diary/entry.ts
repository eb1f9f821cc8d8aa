export const DRINK_TYPES = ["water", "coffee", "tea", "soda", "alcohol", "soup"] as const;
export const URGENCIES = [0, 1, 2, 3, 4] as const;
export const LEAK_SIZES = ["drops", "moderate", "full"] as const;
export const VOID_LEAKS = ["none", ...LEAK_SIZES] as const;
export const ENTRY_KINDS = ["void", "intake", "leak"] as const;

export type DrinkType = (typeof DRINK_TYPES)[number];
type Urgency = (typeof URGENCIES)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** An instant, and the offset of the place where it happened: east-positive, so Tokyo is +540. */
export type Moment = { occurredAt: number; tzOffsetMin: number };

type EntryBase = Moment & {
  id: string;
  note: string | null;
  createdAt: number;
  updatedAt: number;
};

export type VoidEntry = EntryBase & {
  kind: "void";
  volumeMl: number | null;
  urgency: Urgency | null;
  leak: (typeof VOID_LEAKS)[number];
  padChanged: boolean;
};

export type IntakeEntry = EntryBase & {
  kind: "intake";
  type: DrinkType;
  volumeMl: number | null;
};

/** A leak away from the toilet. It never counts as a void. */
export type LeakEntry = EntryBase & {
  kind: "leak";
  leak: (typeof LEAK_SIZES)[number];
  urgency: Urgency | null;
  padChanged: boolean;
};

export type Entry = VoidEntry | IntakeEntry | LeakEntry;

/** An entry as it is before the user has said anything about it. */
export function newEntry(kind: EntryKind, id: string, moment: Moment): Entry {
  const { occurredAt } = moment;
  const base = { id, ...moment, note: null, createdAt: occurredAt, updatedAt: occurredAt };
  switch (kind) {
    case "void":
      return { kind, ...base, volumeMl: null, urgency: null, leak: "none", padChanged: false };
    case "intake":
      return { kind, ...base, type: "water", volumeMl: null };
    case "leak":
      return { kind, ...base, leak: "drops", urgency: null, padChanged: false };
  }
}

/** Earliest first. The id settles a tie, so that the order never depends on the storage. */
export function byInstant(a: Entry, b: Entry): number {
  return a.occurredAt - b.occurredAt || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}
