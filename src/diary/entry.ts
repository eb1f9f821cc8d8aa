export const DRINK_TYPES = ["water", "coffee", "tea", "soda", "alcohol", "soup"] as const;
export const URGENCIES = [0, 1, 2, 3, 4] as const;
export const LEAK_SIZES = ["drops", "moderate", "full"] as const;
export const VOID_LEAKS = ["none", ...LEAK_SIZES] as const;
export const ACTIVITIES = ["cough", "exercise", "on_the_way", "asleep", "other"] as const;
export const MARK_TYPES = ["up", "bed"] as const;

export type DrinkType = (typeof DRINK_TYPES)[number];
type Urgency = (typeof URGENCIES)[number];
export type MarkType = (typeof MARK_TYPES)[number];

/** What the user was doing at a leak. */
type Activity = (typeof ACTIVITIES)[number];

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
  activity: Activity | null;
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
  activity: Activity | null;
  urgency: Urgency | null;
  padChanged: boolean;
};

/** Going to bed, or getting up. */
export type MarkEntry = EntryBase & { kind: "mark"; type: MarkType };

export type Entry = VoidEntry | IntakeEntry | LeakEntry | MarkEntry;
export type EntryKind = Entry["kind"];
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

/** An entry as a table or a backup's list holds it, where its place gives its kind. */
export type FieldsOf<Kind extends EntryKind> = Omit<EntryOf<Kind>, "kind">;

/** A table that does not compile until it has a value for every field of every kind. */
export type PerField<Value> = { [Kind in EntryKind]: Record<keyof FieldsOf<Kind>, Value> };

export type EntryWithVolume = Extract<Entry, { volumeMl: unknown }>;
export type EntryWithSymptoms = Extract<Entry, { urgency: unknown }>;

/** What figures are made from: all of an entry but its type, its note and its bookkeeping. */
export type FactsOf<One extends Entry> = One extends unknown
  ? Omit<One, (typeof NOT_FACTS)[number]>
  : never;
export type EntryFacts = FactsOf<Entry>;
export const NOT_FACTS = ["id", "type", "note", "createdAt", "updatedAt"] as const;

type OwnFields = { [Kind in EntryKind]: Omit<EntryOf<Kind>, keyof EntryBase> };

const NO_SYMPTOMS = { urgency: null, activity: null, padChanged: false };

const UNANSWERED: OwnFields = {
  void: { kind: "void", volumeMl: null, leak: "none", ...NO_SYMPTOMS },
  intake: { kind: "intake", type: "water", volumeMl: null },
  leak: { kind: "leak", leak: "drops", ...NO_SYMPTOMS },
  mark: { kind: "mark", type: "up" },
};

export const ENTRY_KINDS = Object.values(UNANSWERED).map(({ kind }) => kind);

/** An entry as it is before the user has said anything about it. */
export function newEntry<Kind extends EntryKind>(
  kind: Kind,
  id: string,
  moment: Moment,
): OwnFields[Kind] & EntryBase {
  const { occurredAt } = moment;
  const base = { id, ...moment, note: null, createdAt: occurredAt, updatedAt: occurredAt };
  return { ...UNANSWERED[kind], ...base };
}

export function isVoid<Any extends EntryFacts>(entry: Any): entry is Any & FactsOf<VoidEntry> {
  return entry.kind === "void";
}

export function isDrink<Any extends EntryFacts>(entry: Any): entry is Any & FactsOf<IntakeEntry> {
  return entry.kind === "intake";
}

export function isMark<Any extends EntryFacts>(entry: Any): entry is Any & FactsOf<MarkEntry> {
  return entry.kind === "mark";
}

/** Its kind takes an amount, whether or not this one was measured. */
export function hasVolume(entry: EntryFacts): entry is FactsOf<EntryWithVolume> {
  return "volumeMl" in entry;
}

/** Its kind takes an urgency, a leak and a pad change. */
export function hasSymptoms(entry: EntryFacts): entry is FactsOf<EntryWithSymptoms> {
  return "urgency" in entry;
}

export function entriesOfKind(entries: readonly Entry[], kind: EntryKind): Entry[] {
  return entries.filter((entry) => entry.kind === kind);
}

/** Names one entry among all. An id alone is unique only within its kind. */
export function entryKey({ kind, id }: Entry): string {
  return `${id} ${kind}`;
}

/** Earliest first. The key settles a tie, so that the order never depends on the storage. */
export function byInstant(a: Entry, b: Entry): number {
  return (
    a.occurredAt - b.occurredAt || a.createdAt - b.createdAt || (entryKey(a) < entryKey(b) ? -1 : 1)
  );
}
