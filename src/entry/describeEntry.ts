import { type Entry, type EntryWithSymptoms, hasVolume, isDrink } from "../diary/entry";
import { dayOf, type LocalTime, localTimeOf } from "../diary/localTime";
import type { VolumeUnit } from "../diary/units";
import { formatRelativeDay, formatTime } from "../i18n/dates";
import { t } from "../i18n/t";
import { formatWithUnit } from "../i18n/volumes";
import type { Present } from "../services/Present";

import { loggableOf } from "./loggables";

/** The words of an entry's row, and the one sentence that a screen reader makes of them. */
export function describeEntry(entry: Entry, unit: VolumeUnit, present: Present) {
  const localTime = localTimeOf(entry);
  const time = formatTime(localTime, present.clockStyle);
  const title = isDrink(entry) ? t(`entry.drinks.${entry.type}`) : kindName(entry);
  const volume = hasVolume(entry) ? formatWithUnit(entry.volumeMl, unit) : null;
  const isUnmeasured = hasVolume(entry) && entry.volumeMl === null;
  const badges = badgesOf(entry).filter((badge) => badge !== null);
  const note = entry.note?.replace(/\s+/g, " ") || null;

  // In the order in which the row shows them, so that voice control knows it by what is on screen.
  const sentence = [
    dayAndTime(localTime, present),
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

/** Enough to tell it from its neighbours: Tea · 300 mL · Yesterday at 23:50 */
export function identifyEntry(entry: Entry, unit: VolumeUnit, present: Present): string {
  const time = localTimeOf(entry);
  return [
    isDrink(entry) && t(`entry.drinks.${entry.type}`),
    hasVolume(entry) && entry.volumeMl !== null && formatWithUnit(entry.volumeMl, unit),
    dayOf(time) === present.today
      ? formatTime(time, present.clockStyle)
      : dayAndTime(time, present),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Yesterday at 23:50 */
export function dayAndTime(time: LocalTime, { today, clockStyle }: Present): string {
  return t("entry.when", {
    day: formatRelativeDay(dayOf(time), today, "short"),
    time: formatTime(time, clockStyle),
  });
}

/** Void, Drink, Leak, Got up or Going to bed. */
export function kindName(entry: Entry): string {
  return t(`entry.kinds.${loggableOf(entry)}`);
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
