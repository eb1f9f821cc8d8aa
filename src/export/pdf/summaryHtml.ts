import type { ClockStyle } from "../../i18n/dates";
import { t } from "../../i18n/t";
import { type FigureGroup, valueWithUnit } from "../../report/figures";
import type { RangeReport } from "../../report/readRange";
import { seriesNames } from "../../report/seriesNames";
import { type DayTable, summaryText } from "../summaryText";

import { chartSvg } from "./chartSvg";
import { type Html, html, rowHtml, tableHtml } from "./html";

/** Page one: what the image holds, with lines to write a name and a date of birth on. */
export function summaryHtml(report: RangeReport, clockStyle: ClockStyle): Html {
  const text = summaryText(report, clockStyle);
  const series = seriesNames(report.range);

  return html`<section class="summary">
    <h1>${text.title}</h1>
    <h2>${text.subtitle}</h2>
    <p>${text.extent} ${text.night}</p>
    <div class="row">
      <p class="blank">${t("pdf.name")}</p>
      <p class="blank">${t("pdf.birthDate")}</p>
    </div>
    ${text.figureGroups.map(groupHtml)}
    <p class="row band"><b>${series.bars}</b><b>${series.line}</b></p>
    ${chartSvg(report, clockStyle)} ${text.dayTable && dayTableHtml(text.dayTable)}
    <p><b>${text.fewestAndMost}</b></p>
    <p class="band">${text.disclaimer}</p>
  </section>`;
}

function groupHtml({ figures, notes }: FigureGroup, index: number): Html {
  const cells = figures.map(
    (figure) =>
      html`<div class="figure">
        <b>${figure.title}</b>
        <p class="value">${valueWithUnit(figure)}</p>
        <p>${figure.note}</p>
      </div>`,
  );
  return html`<div class="row ${index > 0 ? "band" : ""}">${cells}</div>
    <p>${notes?.join(" · ")}</p>`;
}

function dayTableHtml({ header, rows, key }: DayTable): Html[] {
  const headings = header.map((cell) => html`<th>${cell}</th>`);
  const dayRows = rows.map((cells) => rowHtml(cells));
  return [tableHtml(headings, dayRows), html`<p>${key}</p>`];
}
