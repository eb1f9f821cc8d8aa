import { type Entry, type EntryWithSymptoms, hasVolume, isDrink } from "../diary/entry";
import { dayOf, type LocalTime, localTimeOf } from "../diary/localTime";
import type { VolumeUnit } from "../diary/units";
import type { Locale } from "../i18n/locale";
import type { Present } from "../services/Present";

import { loggableOf } from "./loggables";

/** The words of an entry's row, and the one sentence that a screen reader makes of them. */
export function describeEntry(
  locale: Locale,
  entry: Entry,
  unit: VolumeUnit,
  present: Present,
  offersAmount = false,
) {
  const { t, formatTime, formatWithUnit } = locale;
  const localTime = localTimeOf(entry);
  const time = formatTime(localTime, present.clockStyle);
  const title = isDrink(entry) ? t(`entry.drinks.${entry.type}`) : kindName(locale, entry);
  const volume = hasVolume(entry) ? formatWithUnit(entry.volumeMl, unit) : null;
  const isUnmeasured = hasVolume(entry) && entry.volumeMl === null;
  const badges = badgesOf(locale, entry).filter((badge) => badge !== null);
  const note = entry.note?.replace(/\s+/g, " ") || null;

  // In the order in which the row shows them, so that voice control knows it by what is on screen.
  const sentence = [
    dayAndTime(locale, localTime, present),
    title,
    isUnmeasured ? null : volume,
    offersAmount ? t("log.addAmount") : null,
    ...badges,
    note,
    isUnmeasured ? t("entry.notMeasured") : null,
  ]
    .filter((part) => part !== null)
    .join(", ");

  return { time, title, volume, badges, note, sentence };
}

/** Enough to tell it from its neighbours: Tea · 300 mL · Yesterday at 23:50 */
export function identifyEntry(
  locale: Locale,
  entry: Entry,
  unit: VolumeUnit,
  present: Present,
): string {
  const { t, formatTime, formatWithUnit } = locale;
  const time = localTimeOf(entry);
  return [
    isDrink(entry) && t(`entry.drinks.${entry.type}`),
    hasVolume(entry) && entry.volumeMl !== null && formatWithUnit(entry.volumeMl, unit),
    dayOf(time) === present.today
      ? formatTime(time, present.clockStyle)
      : dayAndTime(locale, time, present),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Yesterday at 23:50 */
export function dayAndTime(
  locale: Locale,
  time: LocalTime,
  { today, clockStyle }: Present,
): string {
  const { t, formatTime, formatRelativeDay } = locale;
  return t("entry.when", {
    day: formatRelativeDay(dayOf(time), today, "short"),
    time: formatTime(time, clockStyle),
  });
}

/** Void, Drink, Leak, Got up or Going to bed. */
export function kindName({ t }: Locale, entry: Entry): string {
  return t(`entry.kinds.${loggableOf(entry)}`);
}

function badgesOf(locale: Locale, entry: Entry): (string | null)[] {
  const { t } = locale;
  switch (entry.kind) {
    case "void":
      return [
        urgencyBadge(locale, entry),
        leakBadge(locale, entry),
        activityBadge(locale, entry),
        padBadge(locale, entry),
      ];
    case "leak":
      return [
        t(`entry.leaks.${entry.leak}`),
        activityBadge(locale, entry),
        urgencyBadge(locale, entry),
        padBadge(locale, entry),
      ];
    case "intake":
    case "mark":
      return [];
  }
}

function urgencyBadge({ t }: Locale, { urgency }: EntryWithSymptoms): string | null {
  return urgency === null ? null : t(`entry.urgencyBadges.${urgency}`);
}

function leakBadge({ t }: Locale, { leak }: EntryWithSymptoms): string | null {
  return leak === "none" ? null : t(`entry.leakBadges.${leak}`);
}

function activityBadge({ t }: Locale, { activity }: EntryWithSymptoms): string | null {
  return activity && t(`entry.activityBadges.${activity}`);
}

function padBadge({ t }: Locale, { padChanged }: EntryWithSymptoms): string | null {
  return padChanged ? t("entry.padChanged") : null;
}
