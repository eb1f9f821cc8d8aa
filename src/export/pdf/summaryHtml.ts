import type { Locale } from "../../i18n/locale";
import { type Figure, valueWithUnit } from "../../report/figures";
import type { DayTable } from "../summary/dayTable";
import type { Summary, SummarySection } from "../summary/summary";

import { html, type Html } from "./html";
import { plotHtml } from "./plotHtml";

/** Page one: what the image holds, with lines for a name and a date of birth. */
export function summaryHtml(locale: Locale, summary: Summary): Html {
  const { t } = locale;
  return html`<h1>${summary.title}</h1>
    <h2>${summary.subtitle}</h2>
    <p>${summary.extent}</p>
    <div class="row">
      <p class="blank">${t("pdf.name")} <b dir="auto">${summary.patientName}</b></p>
      <p class="blank">${t("pdf.birthDate")}</p>
    </div>
    ${summary.sections.map((day) => sectionHtml(locale, day))}
    <footer>${summary.footer.map((line) => html`<p>${line}</p>`)}</footer>`;
}

function sectionHtml(
  locale: Locale,
  { title, aside, isLeading, figureRows, table, plot, notes }: SummarySection,
): Html {
  const figures =
    figureRows &&
    html`<div class="row">${figureRows.flat().map((figure) => figureHtml(locale, figure))}</div>`;

  return html`<div class="${isLeading ? "leading" : ""}">
    <h2 class="ruled">${title} <small>${aside}</small></h2>
    ${[figures, table && dayTableHtml(table), plot && plotHtml(locale, plot)]}
    ${notes?.map((note) => html`<p>${note}</p>`)}
  </div>`;
}

function figureHtml(locale: Locale, figure: Figure): Html {
  return html`<div class="figure">
    <b>${figure.title}</b>
    <p class="value">${valueWithUnit(locale, figure)}</p>
    <p>${figure.note}</p>
  </div>`;
}

function dayTableHtml(table: DayTable): Html {
  const groups = table.map(
    ({ title, columns }) => html`<th colspan="${columns.length}">${title}</th>`,
  );
  const columns = table.flatMap((group) => group.columns);
  const rows = columns[0]?.cells.map(
    (_, row) =>
      html`<tr>
        ${columns.map(({ cells }) => html`<td>${cells[row]}</td>`)}
      </tr>`,
  );

  return html`<table class="days">
    <tr>
      ${groups}
    </tr>
    <tr>
      ${columns.map(({ title }) => html`<th>${title}</th>`)}
    </tr>
    ${rows}
  </table>`;
}
