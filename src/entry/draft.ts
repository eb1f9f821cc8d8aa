import { type Entry, hasVolume } from "../diary/entry";
import { MAX_FUTURE_MIN, tidyText } from "../diary/limits";
import { type LocalTime, localTimeOf } from "../diary/localTime";
import { isTooFarAhead, retime } from "../diary/retime";
import { t } from "../i18n/t";
import type { Clock } from "../services/services";

/** An entry under edit. Its time and note stay as the user gave them until Save. */
export type Draft = { entry: Entry; time: LocalTime; note: string };

export function draftOf(entry: Entry): Draft {
  return { entry, time: localTimeOf(entry), note: entry.note ?? "" };
}

/** The limit is on a time that the user sets, not on one that the entry already had. */
export function timeError({ entry, time }: Draft, clock: Clock): string | null {
  const { occurredAt } = retime(entry, time, clock.zone);
  const isRefused = occurredAt !== entry.occurredAt && isTooFarAhead(occurredAt, clock.now());
  return isRefused ? t("entry.future", { minutes: MAX_FUTURE_MIN }) : null;
}

export function finishDraft(
  { entry, time, note }: Draft,
  volumeMl: number | null,
  clock: Clock,
): Entry {
  return {
    ...(hasVolume(entry) ? { ...entry, volumeMl } : entry),
    ...retime(entry, time, clock.zone),
    note: tidyText(note),
    // A restore keeps the later edit, so this must grow even if the clock was set back.
    updatedAt: Math.max(clock.now(), entry.updatedAt + 1),
  };
}
