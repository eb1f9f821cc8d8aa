import * as fc from "fast-check";
import Papa from "papaparse";

import { anyNote } from "../../../test/arbitraries";
import { aDrink, aLeak, aMark, at, aVoid, NOW, times } from "../../../test/entries";
import { toCsv } from "../../../test/files";
import { HOUR_MS } from "../../diary/localTime";

const HEADER = "\uFEFFkind,local_datetime,type,volume_ml,urgency,leak,pad_changed,note\r\n";

const noteCellOf = (note) =>
  Papa.parse(toCsv([aVoid({ note })]), { delimiter: ",", newline: "\r\n" }).data[1][7];

test("an empty range is the header alone, after a byte-order mark", () => {
  expect(toCsv([])).toBe(HEADER);
});

test.each([
  ["void,2027-01-07 09:00:00,,,,none,false,", aVoid()],
  [
    'void,2027-01-05 22:50:07,,160,0,moderate,true,"On the bus, said ""not now"""',
    aVoid({
      ...at("2027-01-05 22:50:07", 540),
      volumeMl: 160,
      urgency: 0,
      leak: "moderate",
      padChanged: true,
      note: 'On the bus, said "not now"',
    }),
  ],
  [
    'intake,2027-01-07 09:00:00,coffee,250,,,,"Decaf"',
    aDrink({ type: "coffee", volumeMl: 250, note: "Decaf" }),
  ],
  ["leak,2027-01-07 09:00:00,,,3,drops,false,", aLeak({ urgency: 3 })],
  ["leak,2027-01-07 09:00:00,cough,,,drops,false,", aLeak({ activity: "cough" })],
  [
    "void,2027-01-07 09:00:00,on_the_way,,,full,false,",
    aVoid({ leak: "full", activity: "on_the_way" }),
  ],
  ["mark,2027-01-07 09:00:00,bed,,,,,", aMark({ type: "bed" })],
])("a row reads %s", (row, entry) => {
  expect(toCsv([entry])).toBe(`${HEADER}${row}\r\n`);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\tx", "\rx", "=1+\n1"])(
  "the note %j stays text in a spreadsheet",
  (note) => {
    expect(noteCellOf(note)).toBe(`'${note}`);
  },
);

test("a long diary kept in far-apart zones has each of its rows once, in order", () => {
  const notes = times(2500, String);
  const entries = notes.map((note, index) =>
    aVoid({
      note,
      occurredAt: NOW.occurredAt + index * HOUR_MS,
      tzOffsetMin: [840, 0, -720][index % 3],
    }),
  );

  const { data } = Papa.parse(toCsv(entries));

  expect(data.slice(1, -1).map((row) => row[7])).toEqual(notes);
});

test("any note survives", () => {
  fc.assert(
    fc.property(anyNote, (note) => {
      expect(noteCellOf(note)).toBe("=+-@\t\r".includes(note[0]) ? `'${note}` : note);
    }),
  );
});
