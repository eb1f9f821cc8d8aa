import { sum } from "../../diary/lists";
import type { Locale } from "../../i18n/locale";

import { countLines } from "./countLines";
import { CELL_PADDING, CONTENT_WIDTH, DAY_HEADING_HEIGHT, LINE_HEIGHT, PAGE } from "./metrics";
import { FORM_COLUMNS, type PrintedDay, type PrintedRow } from "./printedDay";

/** Less the margins, and a running head of up to three lines. */
const ROOM_ON_A_PAGE = PAGE.height - 2 * PAGE.marginY - 3 * LINE_HEIGHT;

/**
 * Lays the days out on pages. A day starts a new page rather than be cut, and one too long for a
 * page goes on under a new heading. The printer cannot do this: WebKit neither numbers pages nor
 * repeats a table's header.
 */
export function splitIntoPages(locale: Locale, days: readonly PrintedDay[]): PrintedDay[][] {
  const heightOf = (day: PrintedDay) => frameHeight(day) + sum(day.rows.map(rowHeight));
  return fill(
    days.flatMap((day) => cutToFit(locale, day)),
    heightOf,
    ROOM_ON_A_PAGE,
  );
}

function cutToFit({ t }: Locale, day: PrintedDay): PrintedDay[] {
  const parts = fill(day.rows, rowHeight, ROOM_ON_A_PAGE - frameHeight(day));
  return parts.map((rows, index) => ({
    title: index === 0 ? day.title : t("pdf.continued", { date: day.title }),
    rows,
    totals: index === parts.length - 1 ? day.totals : [],
  }));
}

/** Fills boxes of one height with the items, in order. */
function fill<Item>(
  items: readonly Item[],
  heightOf: (item: Item) => number,
  boxHeight: number,
): Item[][] {
  const boxes: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const height = heightOf(item);
    if (height > room) {
      boxes.push([]);
      room = boxHeight;
    }
    boxes.at(-1)?.push(item);
    room -= height;
  }
  return boxes;
}

/** The day's heading, the table's header and the totals. */
function frameHeight({ totals }: PrintedDay): number {
  const totalLines = sum(totals.map((line) => countLines(line, CONTENT_WIDTH)));
  return DAY_HEADING_HEIGHT + heightOfLines(2) + heightOfLines(totalLines);
}

function rowHeight({ cells, note }: PrintedRow): number {
  const lines = FORM_COLUMNS.map(({ title, percent }, column) => {
    const text = title === "pdf.note" ? note : cells[column];
    return countLines(text ?? "", (CONTENT_WIDTH * percent) / 100 - 2 * CELL_PADDING.x - 2);
  });
  return heightOfLines(Math.max(...lines));
}

/** With a cell's padding and its rule. */
function heightOfLines(count: number): number {
  return count * LINE_HEIGHT + 2 * CELL_PADDING.y + 1;
}
