import type { MarkEntry } from "../entry";
import { byLocalTime, HOUR_MS, type LocalTime, localTimeOf } from "../localTime";

const LONGEST_SPELL_MS = 16 * HOUR_MS;
const SHORTEST_BREAK_MS = HOUR_MS;
const SHORTEST_SLEEP_MS = 3 * HOUR_MS;

/** A time in bed, from one mark to another. */
export type Spell = { start: LocalTime; end: LocalTime };

/** Pairs marks into spells in bed. A nap is left out, and its marks are not lone either. */
export function pairMarks(marks: readonly MarkEntry[]): { spells: Spell[]; lone: MarkEntry[] } {
  const inOrder = [...marks].sort(byLocalTime);
  const lone = new Set(inOrder);
  const spells: Spell[] = [];

  for (const [index, mark] of inOrder.entries()) {
    const next = inOrder[index + 1];
    if (mark.type !== "bed" || next?.type !== "up") continue;
    const spell = { start: localTimeOf(mark), end: localTimeOf(next) };
    if (lengthOf(spell) > LONGEST_SPELL_MS) continue;

    lone.delete(mark);
    lone.delete(next);
    const previous = spells.at(-1);
    if (previous && spell.start - previous.end < SHORTEST_BREAK_MS) previous.end = spell.end;
    else spells.push(spell);
  }
  return {
    spells: spells.filter((spell) => lengthOf(spell) >= SHORTEST_SLEEP_MS),
    lone: [...lone],
  };
}

export function lengthOf({ start, end }: Spell): number {
  return end - start;
}

export function middleOf({ start, end }: Spell): LocalTime {
  return (start + end) / 2;
}
