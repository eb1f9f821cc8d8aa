import { type ClinicDay, type DayPart, wasLogged } from "../../diary/clinic/clinicDays";
import {
  byInstant,
  type Entry,
  type EntryWithSymptoms,
  type EntryWithVolume,
} from "../../diary/entry";
import { type LocalDay, localDayOf, localTimeOf } from "../../diary/localTime";
import type { VolumeTotal } from "../../diary/totals";
import type { ClockStyle } from "../../i18n/dates";
import type { Locale } from "../../i18n/locale";

/** The columns of a clinic's paper form, and each one's share of the width. */
export const FORM_COLUMNS = [
  { title: "pdf.time", percent: 17 },
  { title: "pdf.drink", percent: 15 },
  { title: "pdf.voided", percent: 14 },
  { title: "entry.urgency", percent: 13 },
  { title: "entry.leak", percent: 13 },
  { title: "pdf.pad", percent: 10 },
  { title: "pdf.note", percent: 18 },
] as const;

/** A note with more goes on in another row, so that no row is taller than a page. */
const NOTE_LINES_PER_ROW = 20;

export type PrintedRow = { cells: (string | null)[]; note: string | null; isOvernight: boolean };
export type PrintedDay = { title: string; rows: PrintedRow[]; totals: string[] };

/** The words of one day's table, from morning to morning, with its totals at the foot. */
export function printedDay(
  locale: Locale,
  day: ClinicDay<Entry>,
  clockStyle: ClockStyle,
): PrintedDay {
  const { formatDay } = locale;
  const overnight = new Set(day.overnight.entries);
  const rows = [...day.daytime.entries, ...overnight].sort(byInstant).flatMap((entry) => {
    const isOvernight = overnight.has(entry);
    const cells = [
      whenOf(locale, entry, day.date, isOvernight, clockStyle),
      ...factsOf(locale, entry),
    ];
    const [note = null, ...restOfNote] = entry.note === null ? [] : splitNote(entry.note);
    return [
      { cells, note, isOvernight },
      ...restOfNote.map((part) => ({ cells: cells.map(() => null), note: part, isOvernight })),
    ];
  });
  return { title: formatDay(day.date, "weekdayYear"), rows, totals: totalLines(locale, day) };
}

/** An overnight row says so in words as well, because a shade can vanish in a photocopy. */
function whenOf(
  locale: Locale,
  entry: Entry,
  date: LocalDay,
  isOvernight: boolean,
  clockStyle: ClockStyle,
): string {
  const { t, formatTime, formatDay } = locale;
  const clock = formatTime(localTimeOf(entry), clockStyle);
  const day = localDayOf(entry);
  const time =
    day === date ? clock : t("dates.dayAndTime", { day: formatDay(day, "short"), time: clock });
  return isOvernight ? t("pdf.overnightTime", { time }) : time;
}

/** Drink, voided, urgency, leak and pad. A mark has one cell, which spans them all. */
function factsOf(locale: Locale, entry: Entry): (string | null)[] {
  const { t } = locale;
  switch (entry.kind) {
    case "void":
      return [null, amountOf(locale, entry), ...symptomsOf(locale, entry)];
    case "intake":
      return [
        `${t(`entry.drinks.${entry.type}`)}, ${amountOf(locale, entry)}`,
        null,
        null,
        null,
        null,
      ];
    case "leak":
      return [null, null, ...symptomsOf(locale, entry)];
    case "mark":
      return [t(`entry.kinds.${entry.type}`)];
  }
}

function symptomsOf(
  { t }: Locale,
  { urgency, leak, activity, padChanged }: EntryWithSymptoms,
): (string | null)[] {
  const size = leak === "none" ? null : t(`entry.leaks.${leak}`);
  return [
    urgency === null ? null : t(`entry.urgencyBadges.${urgency}`),
    size && activity ? `${size}\n${t(`entry.activities.${activity}`)}` : size,
    padChanged ? t("pdf.changed") : null,
  ];
}

function amountOf({ t, formatWithUnit }: Locale, { volumeMl }: EntryWithVolume): string {
  return volumeMl === null ? t("entry.notMeasured") : formatWithUnit(volumeMl, "ml");
}

function splitNote(note: string): string[] {
  const lines = note.split(/\r\n|[\n\r\u2028\u2029]/);
  return Array.from({ length: Math.ceil(lines.length / NOTE_LINES_PER_ROW) }, (_, part) =>
    lines.slice(part * NOTE_LINES_PER_ROW, (part + 1) * NOTE_LINES_PER_ROW).join("\n"),
  );
}

function totalLines(locale: Locale, day: ClinicDay): string[] {
  const { t, formatNumber, formatWithUnit, formatMeasured } = locale;
  const total = ({ volumeMl, measured, count }: VolumeTotal) => ({
    volume: formatWithUnit(volumeMl, "ml"),
    measured: formatMeasured(measured, count),
  });
  const voidsIn = (part: DayPart) =>
    wasLogged(part) ? formatNumber(part.voids) : t("app.noValue");
  const counts = [
    t("pdf.voidsTotal", {
      voids: t("counts.voids", { count: day.voided.count }),
      daytime: voidsIn(day.daytime),
      overnight: voidsIn(day.overnight),
    }),
    t("counts.leaks", { count: day.leaks }),
    t("counts.padChanges", { count: day.padChanges }),
    ...(day.daytime.isFull && day.overnight.isFull ? [] : [t("days.inPart")]),
  ];
  const volumes = [
    t("pdf.voidedTotal", total(day.voided)),
    t("pdf.intakeTotal", total(day.intake)),
  ];
  const overnight =
    day.voidedOvernight.count > 0 ? [t("pdf.overnightTotal", total(day.voidedOvernight))] : [];
  return [counts.join(" · "), volumes.join(" · "), ...overnight];
}
