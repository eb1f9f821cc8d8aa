import {
  ACTIVITIES,
  DRINK_TYPES,
  type Entry,
  LEAK_SIZES,
  type Moment,
  URGENCIES,
} from "../../src/diary/entry";
import { localDayOf, localTimeAt, MINUTE_MS } from "../../src/diary/localTime";

const NOTES = ["After a walk", "Coughed, then sneezed", "At the café", "Woke up first"];
const NIGHT_SHARE = 0.1;
const NO_LEAK = { leak: "none", activity: null } as const;

type Options = { count: number; now: Moment; perDay?: number; seed?: number };

/** An invented diary that runs up to `now`, earliest entry first. A seed always gives the same. */
export function generateDiary({ count, now, perDay = 40, seed = 1 }: Options): Entry[] {
  const random = seededRandom(seed);
  const { tzOffsetMin } = now;
  const entries: Entry[] = [];

  for (let index = 0; entries.length < count; index++) {
    const day = localDayOf(now) - Math.floor(index / perDay);
    const isNight = random() < NIGHT_SHARE;
    const minute = Math.floor(isNight ? random() * 360 : 360 + random() * 1020);
    const occurredAt = localTimeAt(day, minute) - tzOffsetMin * MINUTE_MS;
    const entry = randomEntry({ occurredAt, tzOffsetMin }, isNight, random);
    if (occurredAt <= now.occurredAt) entries.push(entry);
  }
  return entries.sort((a, b) => a.occurredAt - b.occurredAt);
}

function randomEntry(moment: Moment, isNight: boolean, random: () => number): Entry {
  const chance = (share: number) => random() < share;
  const oneOf = <Item>(items: readonly Item[]) =>
    items[Math.floor(random() * items.length)] as Item;

  const base = {
    // Shaped and scattered like a real UUID, so that the indexes work as hard as they would.
    id: "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
      Math.floor(random() * 16).toString(16),
    ),
    ...moment,
    note: chance(0.05) ? oneOf(NOTES) : null,
    createdAt: moment.occurredAt,
    updatedAt: moment.occurredAt,
  };
  const volumeMl = chance(0.85) ? 100 + Math.floor(random() * 30) * 10 : null;
  const urgency = chance(0.6) ? oneOf(URGENCIES) : null;

  if (!isNight && chance(0.4)) {
    return { kind: "intake", ...base, type: oneOf(DRINK_TYPES), volumeMl };
  }
  // About every other leak has one.
  const activity = ACTIVITIES[(moment.occurredAt / MINUTE_MS) % 10] ?? null;
  if (chance(0.08)) {
    return {
      kind: "leak",
      ...base,
      leak: oneOf(LEAK_SIZES),
      activity,
      urgency,
      padChanged: chance(0.5),
    };
  }
  const leak = chance(0.08) ? { leak: oneOf(LEAK_SIZES), activity } : NO_LEAK;
  return { kind: "void", ...base, volumeMl, urgency, ...leak, padChanged: chance(0.05) };
}

/** The Park–Miller generator. */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48271) % modulus) / modulus;
}
