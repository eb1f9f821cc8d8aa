import type { Locale } from "../../i18n/locale";

import { html, type Html } from "./html";
import { FORM_COLUMNS, type PrintedDay, type PrintedRow } from "./printedDay";

export function dayHtml({ t }: Locale, { title, rows, totals }: PrintedDay): Html {
  const headings = FORM_COLUMNS.map(
    (column) => html`<th style="width: ${column.percent}%">${t(column.title)}</th>`,
  );

  return html`<h2 class="day">${title} <small>${t("days.morningToMorning")}</small></h2>
    <table class="form">
      <tr>
        ${headings}
      </tr>
      ${rows.map(rowHtml)}
    </table>
    ${totals.map((line) => html`<p>${line}</p>`)}`;
}

function rowHtml({ cells: [time, ...facts], note, isOvernight }: PrintedRow): Html {
  const span = (FORM_COLUMNS.length - 2) / facts.length;

  return html`<tr class="${isOvernight ? "overnight" : "daytime"}">
    <td>${time}</td>
    ${facts.map((fact) => html`<td colspan="${span}">${fact}</td>`)}
    <td dir="auto">${note}</td>
  </tr>`;
}
