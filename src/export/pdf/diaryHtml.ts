import type { Entry } from "../../diary/entry";
import { LANGUAGES } from "../../i18n/languages";
import type { Locale } from "../../i18n/locale";
import type { RangeReport } from "../../report/readRange";
import type { Size } from "../../services/services";
import { type PageOptions, summaryOf } from "../summary/summary";

import { dayHtml } from "./dayHtml";
import { html } from "./html";
import { printedDay } from "./printedDay";
import { splitIntoPages } from "./splitIntoPages";
import { stylesheet } from "./stylesheet";
import { summaryHtml } from "./summaryHtml";

export const MAX_PDF_ENTRIES = 5000;

/** The printable diary: the summary on page one, then each day. It refers to no other file. */
export function diaryHtml(
  locale: Locale,
  report: RangeReport<Entry>,
  options: PageOptions,
  paper: Size,
): string {
  const { t, formatRange } = locale;
  const days = report.days.map((day) => printedDay(locale, day, options.clockStyle));
  const contents = [
    [summaryHtml(locale, summaryOf(locale, report, options))],
    ...splitIntoPages(locale, days).map((page) => page.map((day) => dayHtml(locale, day))),
  ];
  const pages = contents.map(
    (content, index) =>
      html`<section>
        <header>
          <b dir="auto">${options.patientName}</b>
          <span>${formatRange(report.range)}</span>
          <span>${t("pdf.page", { page: index + 1, pages: contents.length })}</span>
        </header>
        ${content}
      </section>`,
  );

  return html`<!doctype html>
    <html lang="${LANGUAGES[locale.language].tag}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${t("summary.title")}</title>
        ${stylesheet(paper)}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}
