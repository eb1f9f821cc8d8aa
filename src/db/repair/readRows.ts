/*
 * Reads rows straight from the pages of a SQLite file (sqlite.org/fileformat.html). SQLite itself
 * reaches a row only through the header and the pages above it, so with one of those damaged it
 * would give none of a diary that is nearly whole.
 */

/** SQLite's default, which Rill has never changed. */
const PAGE_BYTES = 4096;
const TABLE_LEAF = 0x0d;
const CELL_COUNT_AT = 3;
const CELL_POINTERS_AT = 8;

/** By serial type. Type 0 is null, and 8 and 9 are the numbers 0 and 1. */
const INTEGER_BYTES: Record<number, number> = { 1: 1, 2: 2, 3: 3, 4: 4, 5: 6, 6: 8 };
const CONSTANTS: Record<number, Value> = { 0: null, 8: 0, 9: 1 };
const FIRST_TEXT_TYPE = 13;

type Value = string | number | null;

/** The rows of every table, as far as they can be read. A page does not say whose they are. */
export function* readRows(file: Uint8Array): Generator<Value[]> {
  for (let start = 0; start < file.length; start += PAGE_BYTES) {
    const page = file.subarray(start, start + PAGE_BYTES);
    if (page[0] !== TABLE_LEAF) continue;

    for (let cell = 0; cell < twoBytesAt(page, CELL_COUNT_AT); cell++) {
      try {
        yield readCell(cursorAt(page, twoBytesAt(page, CELL_POINTERS_AT + 2 * cell)));
      } catch {
        // This row is lost. The next may be whole.
      }
    }
  }
}

function twoBytesAt(page: Uint8Array, offset: number): number {
  return (page[offset] ?? 0) * 256 + (page[offset + 1] ?? 0);
}

/** A cell is its size, its rowid, a header of serial types, and then the values. */
function readCell(cursor: Cursor): Value[] {
  cursor.varint();
  cursor.varint();
  const headerEnd = cursor.offset() + cursor.varint();
  const types: number[] = [];
  while (cursor.offset() < headerEnd) types.push(cursor.varint());
  return types.map((type) => readValue(cursor, type));
}

function readValue(cursor: Cursor, type: number): Value {
  const constant = CONSTANTS[type];
  if (constant !== undefined) return constant;

  const integerBytes = INTEGER_BYTES[type];
  if (integerBytes) {
    const bytes = cursor.take(integerBytes);
    const isNegative = (bytes[0] ?? 0) >= 0x80;
    return bytes.reduce((value, byte) => value * 256 + byte, isNegative ? -1 : 0);
  }

  const isText = type >= FIRST_TEXT_TYPE && type % 2 === 1;
  if (!isText) throw new RangeError("Rill stores no value of this type");
  return new TextDecoder("utf-8", { ignoreBOM: true }).decode(
    cursor.take((type - FIRST_TEXT_TYPE) / 2),
  );
}

type Cursor = ReturnType<typeof cursorAt>;

function cursorAt(page: Uint8Array, offset: number) {
  function take(count: number): Uint8Array {
    if (offset + count > page.length) throw new RangeError("The row runs off its page");
    offset += count;
    return page.subarray(offset - count, offset);
  }

  /** Seven bits a byte, for as long as the eighth is set. */
  function varint(): number {
    let value = 0;
    for (;;) {
      const [byte = 0] = take(1);
      value = value * 128 + (byte % 128);
      if (byte < 128) return value;
    }
  }

  return { take, varint, offset: () => offset };
}
