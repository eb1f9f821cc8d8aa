import type { ClockStyle } from "../../i18n/dates";
import { t } from "../../i18n/t";
import type { RangeReport } from "../../report/readRange";
import type { Size } from "../../services/services";

import { dayHtml } from "./dayHtml";
import { html } from "./html";
import { stylesheet } from "./stylesheet";
import { summaryHtml } from "./summaryHtml";

export const MAX_PDF_ENTRIES = 5000;

/** The printable diary: the summary on page one, then each day. It refers to no other file. */
export function diaryHtml(report: RangeReport, clockStyle: ClockStyle, paper: Size): string {
  const days = report.stats.days.map((day) => dayHtml(day, report.night, clockStyle));

  return html`<!doctype html>
    <html lang="en">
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
        ${summaryHtml(report, clockStyle)} ${days}
      </body>
    </html>`.markup;
}
