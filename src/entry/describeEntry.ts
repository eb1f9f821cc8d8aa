import { type Entry, type EntryWithSymptoms, hasVolume, isDrink, isMark } from "../diary/entry";
import { dayOf, localTimeOf } from "../diary/localTime";
import type { VolumeUnit } from "../diary/units";
import { formatRelativeDay, formatTime } from "../i18n/dates";
import { t } from "../i18n/t";
import { formatWithUnit } from "../i18n/volumes";
import type { Present } from "../services/Present";

/** The words of an entry's row, and the one sentence that a screen reader makes of them. */
export function describeEntry(entry: Entry, unit: VolumeUnit, { today, clockStyle }: Present) {
  const localTime = localTimeOf(entry);
  const time = formatTime(localTime, clockStyle);
  const title = isDrink(entry) ? t(`entry.drinks.${entry.type}`) : kindName(entry);
  const volume = hasVolume(entry) ? formatWithUnit(entry.volumeMl, unit) : null;
  const isUnmeasured = hasVolume(entry) && entry.volumeMl === null;
  const badges = badgesOf(entry).filter((badge) => badge !== null);
  const note = entry.note?.replace(/\s+/g, " ") || null;

  // In the order in which the row shows them, so that voice control knows it by what is on screen.
  const sentence = [
    t("entry.when", { day: formatRelativeDay(dayOf(localTime), today, "short"), time }),
    title,
    isUnmeasured ? null : volume,
    ...badges,
    note,
    isUnmeasured ? t("entry.notMeasured") : null,
  ]
    .filter((part) => part !== null)
    .join(", ");

  return { time, title, volume, badges, note, sentence };
}

/** Void, Drink, Leak, Got up or Going to bed. */
export function kindName(entry: Entry): string {
  return t(`entry.kinds.${isMark(entry) ? entry.type : entry.kind}`);
}

function badgesOf(entry: Entry): (string | null)[] {
  switch (entry.kind) {
    case "void":
      return [urgencyBadge(entry), leakBadge(entry), activityBadge(entry), padBadge(entry)];
    case "leak":
      return [
        t(`entry.leaks.${entry.leak}`),
        activityBadge(entry),
        urgencyBadge(entry),
        padBadge(entry),
      ];
    case "intake":
    case "mark":
      return [];
  }
}

function urgencyBadge({ urgency }: EntryWithSymptoms): string | null {
  return urgency === null ? null : t(`entry.urgencyBadges.${urgency}`);
}

function leakBadge({ leak }: EntryWithSymptoms): string | null {
  return leak === "none" ? null : t(`entry.leakBadges.${leak}`);
}

function activityBadge({ activity }: EntryWithSymptoms): string | null {
  return activity && t(`entry.activityBadges.${activity}`);
}

function padBadge({ padChanged }: EntryWithSymptoms): string | null {
  return padChanged ? t("entry.padChanged") : null;
}
