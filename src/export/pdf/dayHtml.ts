import type { DiaryDay } from "../../diary/days";
import type { Entry, EntryWithSymptoms } from "../../diary/entry";
import { localTimeOf } from "../../diary/localTime";
import { isAtNight, type NightWindow } from "../../diary/night";
import { type Totals, type VolumeTotal, volumeTotalsOf } from "../../diary/totals";
import { type ClockStyle, formatDay, formatTime } from "../../i18n/dates";
import { t } from "../../i18n/t";
import { formatMeasured, formatWithUnit } from "../../i18n/volumes";

import { type Html, html, rowHtml, tableHtml } from "./html";
import { splitIntoPages } from "./splitIntoPages";

const COLUMNS = [
  { title: "pdf.time", percent: 15 },
  { title: "pdf.drink", percent: 19 },
  { title: "pdf.voided", percent: 13 },
  { title: "entry.urgency", percent: 14 },
  { title: "entry.leak", percent: 10 },
  { title: "pdf.pad", percent: 9 },
  { title: "pdf.note", percent: 20 },
] as const;

/** One day as a clinic's paper form lays it out, with its totals at the foot. */
export function dayHtml(
  { day, entries, totals }: DiaryDay,
  night: NightWindow,
  clockStyle: ClockStyle,
): Html[] {
  const date = formatDay(day, "weekdayYear");
  const headings = COLUMNS.map(
    ({ title, percent }) => html`<th style="width: ${percent}%">${t(title)}</th>`,
  );

  return splitIntoPages(entries).map((page, index, pages) => {
    const title = index === 0 ? date : t("pdf.continued", { date });
    const rows = page.map((entry) => entryHtml(entry, isAtNight(entry, night), clockStyle));
    const foot = index === pages.length - 1 ? totalsHtml(totals) : null;
    return html`<section>
      <h2>${title}</h2>
      ${tableHtml(headings, rows)} ${foot}
    </section>`;
  });
}

/** A night row says so in words as well, because a shade can vanish in a photocopy. */
function entryHtml(entry: Entry, isNight: boolean, clockStyle: ClockStyle): Html {
  const time = formatTime(localTimeOf(entry), clockStyle);
  const cells = [isNight ? t("chart.nightHour", { time }) : time, ...factsOf(entry), entry.note];
  return rowHtml(cells, isNight ? "night" : "day");
}

/** Drink, voided, urgency, leak and pad. */
function factsOf(entry: Entry): (string | null)[] {
  switch (entry.kind) {
    case "void":
      return [null, amountOf(entry), ...symptomsOf(entry)];
    case "intake":
      return [`${t(`entry.drinks.${entry.type}`)}, ${amountOf(entry)}`, null, null, null, null];
    case "leak":
      return [null, null, ...symptomsOf(entry)];
  }
}

function symptomsOf(entry: EntryWithSymptoms): (string | null)[] {
  return [
    entry.urgency === null ? null : t(`entry.urgencyBadges.${entry.urgency}`),
    entry.leak === "none" ? null : t(`entry.leaks.${entry.leak}`),
    entry.padChanged ? t("pdf.changed") : null,
  ];
}

function amountOf({ volumeMl }: { volumeMl: number | null }): string {
  return volumeMl === null ? t("entry.notMeasured") : formatWithUnit(volumeMl, "ml");
}

function totalsHtml(totals: Totals): Html {
  const { voided, intake } = volumeTotalsOf(totals);
  const total = ({ volumeMl, measured, count }: VolumeTotal) => ({
    volume: formatWithUnit(volumeMl, "ml"),
    measured: formatMeasured(measured, count),
  });

  const counts = [
    t("pdf.voidsTotal", {
      voids: t("counts.voids", { count: totals.voids }),
      day: totals.dayVoids,
      night: totals.nightVoids,
    }),
    t("counts.leaks", { count: totals.leaks }),
    t("counts.padChanges", { count: totals.padChanges }),
  ];
  const volumes = [t("pdf.voidedTotal", total(voided)), t("pdf.intakeTotal", total(intake))];
  return html`<p><b>${t("pdf.totals")}</b> ${counts.join(" · ")}</p>
    <p>${volumes.join(" · ")}</p>`;
}
