/**
 * The printed page, in CSS pixels. iOS prints with WebKit, whose page is smaller than Chromium's:
 * A4 is 744 wide, and Letter 990 high. Everything must fit both.
 */
export const PAGE = { width: 744, height: 990, marginX: 40, marginY: 32 };

export const FONT_SIZE = 11;
export const LINE_HEIGHT = 14;
export const CELL_PADDING = { x: 4, y: 2 };
export const DAY_HEADING_HEIGHT = 36;

export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.marginX;
