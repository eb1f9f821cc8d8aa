import { shallow } from "zustand/shallow";

import { type Entry, hasVolume, type Moment } from "../diary/entry";
import { tidyText } from "../diary/limits";
import type { LocalTime } from "../diary/localTime";
import { isTooFarAhead, retime, type Zone } from "../diary/retime";
import { presentMoment } from "../services/Present";
import type { Clock } from "../services/services";

/** An entry under edit. Its time and note stay as the user gave them until Save. */
export type Draft = {
  entry: Entry;
  /** Null in a new entry until the user sets it. Till then its time is whenever it is saved. */
  time: LocalTime | null;
  note: string;
};

export function draftOf(entry: Entry, time: LocalTime | null): Draft {
  return { entry, time, note: entry.note ?? "" };
}

function momentOf({ entry, time }: Draft, now: Moment, zone: Zone): Moment {
  return time === null ? now : retime(entry, time, zone, now.occurredAt);
}

/** The limit is on a time that the user sets, not on one that the entry already had. */
export function isInTheFuture(draft: Draft, now: Moment, zone: Zone): boolean {
  const { occurredAt } = momentOf(draft, now, zone);
  return occurredAt !== draft.entry.occurredAt && isTooFarAhead(occurredAt, now.occurredAt);
}

export function finishDraft(draft: Draft, volumeMl: number | null, clock: Clock): Entry {
  const { entry, note } = draft;
  const now = presentMoment(clock);
  return {
    ...(hasVolume(entry) ? { ...entry, volumeMl } : entry),
    ...momentOf(draft, now, clock.zone),
    note: note === (entry.note ?? "") ? entry.note : tidyText(note),
    // A restore keeps the later edit, so this must grow even if the clock was set back.
    updatedAt: Math.max(now.occurredAt, entry.updatedAt + 1),
  };
}

/** A Save that changes nothing is no edit, or it would win a restore over a real one elsewhere. */
export function isUnchanged(stored: Entry, finished: Entry): boolean {
  return shallow(stored, { ...finished, updatedAt: stored.updatedAt });
}
