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
  const day = dayOf(localTime);
  const time = formatTime(localTime, clockStyle);
  const title =
    entry.kind === "intake" ? t(`entry.drinks.${entry.type}`) : t(`entry.kinds.${entry.kind}`);
  const volume = entry.kind === "leak" ? null : formatVolume(entry.volumeMl, unit);
  const isUnmeasured = entry.kind !== "leak" && entry.volumeMl === null;
  const badges = badgesOf(entry);
  const note = entry.note?.replace(/\s+/g, " ") || null;

  const sentence = [
    t("entry.sentence", { title, time }),
    day === today ? null : formatRelativeDay(day, today, "short"),
    isUnmeasured ? t("entry.notMeasured") : volume,
    ...badges,
    note,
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
  if (entry.kind === "void" && entry.leak !== "none")
    badges.push(t(`entry.leakBadges.${entry.leak}`));
  if (entry.padChanged) badges.push(t("entry.padChanged"));
  return badges;
}
