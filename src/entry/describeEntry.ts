import type { Entry } from "../diary/entry";
import { dayOf, localTimeOf } from "../diary/localTime";
import type { VolumeUnit } from "../diary/units";
import { formatRelativeDay, formatTime } from "../i18n/dates";
import { t } from "../i18n/t";
import { formatVolume } from "../i18n/volumes";
import type { Present } from "../services/Present";

/** The words of an entry's row, and the one sentence that a screen reader makes of them. */
export function describeEntry(entry: Entry, unit: VolumeUnit, { today, clockStyle }: Present) {
  const localTime = localTimeOf(entry);
  const time = formatTime(localTime, clockStyle);
  const title =
    entry.kind === "intake" ? t(`entry.drinks.${entry.type}`) : t(`entry.kinds.${entry.kind}`);
  const volume = entry.kind === "leak" ? null : formatVolume(entry.volumeMl, unit);
  const isUnmeasured = entry.kind !== "leak" && entry.volumeMl === null;
  const badges = badgesOf(entry);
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

function badgesOf(entry: Entry): string[] {
  if (entry.kind === "intake") return [];

  const badges: string[] = [];
  if (entry.kind === "leak") badges.push(t(`entry.leaks.${entry.leak}`));
  if (entry.urgency !== null) badges.push(t(`entry.urgencyBadges.${entry.urgency}`));
  if (entry.kind === "void" && entry.leak !== "none") {
    badges.push(t(`entry.leakBadges.${entry.leak}`));
  }
  if (entry.padChanged) badges.push(t("entry.padChanged"));
  return badges;
}
