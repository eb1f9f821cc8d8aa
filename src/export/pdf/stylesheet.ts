import type { Size } from "../../services/services";
import { palettes } from "../../ui/tokens";

import { type Html, html } from "./html";
import { CELL_PADDING, DAY_HEADING_HEIGHT, FONT_SIZE, LINE_HEIGHT, PAGE } from "./metrics";

const { paper: colors } = palettes;

/** Only iOS honours expo-print's margins, so each section carries its own as padding. */
export function stylesheet(paper: Size): Html {
  return html`<style>
    @page {
      size: ${paper.width}pt ${paper.height}pt;
      margin: 0;
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      color: ${colors.text};
      font:
        ${FONT_SIZE}px / ${LINE_HEIGHT}px -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    section {
      padding: ${PAGE.marginY}px ${PAGE.marginX}px;
    }
    section + section {
      break-before: page;
    }
    header {
      display: flex;
      gap: 16px;
    }
    header b {
      flex: 1;
      text-align: left;
    }
    footer {
      margin-top: 12px;
    }
    [dir="auto"] {
      overflow-wrap: anywhere;
      unicode-bidi: plaintext;
    }
    h1 {
      margin-top: 6px;
      font-size: 24px;
      line-height: 32px;
    }
    h2 {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      font-size: 14px;
      line-height: 20px;
    }
    small {
      font-size: ${FONT_SIZE}px;
      font-weight: normal;
    }
    .ruled {
      margin: 10px 0 4px;
      border-bottom: 1px solid ${colors.text};
    }
    .day {
      height: ${DAY_HEADING_HEIGHT}px;
      padding-top: 14px;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    table + p {
      margin-top: 4px;
    }
    th,
    td {
      padding: ${CELL_PADDING.y}px ${CELL_PADDING.x}px;
      border: 1px solid ${colors.outline};
      white-space: pre-line;
    }
    .days {
      text-align: center;
    }
    .form {
      table-layout: fixed;
      text-align: left;
      overflow-wrap: anywhere;
    }
    .form td {
      vertical-align: top;
      text-align: start;
    }
    .overnight {
      background: ${colors.duskTint};
    }
    .plot {
      display: block;
      width: 100%;
    }
    .legend {
      display: flex;
      justify-content: center;
      gap: 16px;
    }
    .legend svg {
      width: 11px;
      vertical-align: -1px;
    }
    .row {
      display: flex;
      flex-wrap: wrap;
    }
    .figure {
      width: 20%;
      padding: 0 6px 4px 0;
    }
    .leading .figure {
      width: 25%;
    }
    .value {
      font-size: 15px;
      line-height: 19px;
      font-weight: bold;
    }
    .leading .value {
      font-size: 22px;
      line-height: 27px;
    }
    .blank {
      flex: 1;
      margin-top: 12px;
      padding-bottom: 2px;
      border-bottom: 1px solid ${colors.outline};
    }
    .blank:first-child {
      flex: 2;
      margin-right: 24px;
    }
  </style>`;
}
