import type { Size } from "../../services/services";
import { palettes } from "../../ui/tokens";

import { type Html, html } from "./html";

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
        12px/15px -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    section {
      padding: 36px 48px 24px;
      break-inside: avoid;
    }
    .summary + section {
      break-before: page;
    }
    h1 {
      font-size: 24px;
      line-height: 32px;
    }
    h2 {
      font-size: 15px;
      line-height: 24px;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 2px 5px;
      border: 1px solid ${colors.outline};
      text-align: left;
      vertical-align: top;
      white-space: nowrap;
    }
    td:last-child {
      white-space: normal;
      overflow-wrap: anywhere;
    }
    th {
      border-bottom: 2px solid ${colors.text};
    }
    table + p {
      margin-top: 6px;
    }
    svg {
      display: block;
      width: 100%;
    }
    .row {
      display: flex;
      justify-content: space-between;
    }
    .band {
      margin-top: 8px;
      padding-top: 8px;
      border-top: 1px solid ${colors.outline};
    }
    .figure {
      flex: 1;
    }
    .value {
      font-size: 20px;
      line-height: 26px;
      font-weight: bold;
    }
    .blank {
      flex: 1;
      margin: 18px 0 8px;
      padding-bottom: 2px;
      border-bottom: 1px solid ${colors.text};
    }
    .blank:first-child {
      flex: 2;
      margin-right: 24px;
    }
    .night {
      background: ${colors.duskTint};
    }
  </style>`;
}
