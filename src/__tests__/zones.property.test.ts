import * as fc from "fast-check";

import { anyContents } from "../../test/arbitraries";
import { day, NOW } from "../../test/entries";
import { toCsv } from "../../test/files";
import { memoryRepository } from "../../test/memoryRepository";
import { english } from "../../test/texts";
import { inMachineZone } from "../../test/zones";
import { localTimeOf } from "../diary/localTime";
import { periodRange } from "../diary/ranges";
import { diaryHtml } from "../export/pdf/diaryHtml";
import { paperOf } from "../export/pdf/paper";
import { readRangeWithNotes } from "../report/readRange";

const anyZone = fc.constantFrom("America/Los_Angeles", "Asia/Kathmandu", "Pacific/Kiritimati");

function everythingShown(contents) {
  const diary = memoryRepository();
  diary.restore(contents);
  const report = readRangeWithNotes(
    diary,
    periodRange("month", day("2027-01-07")),
    localTimeOf(NOW),
  );
  return [
    report.stats,
    toCsv(report.entries),
    diaryHtml(english, report, { patientName: null, clockStyle: 12 }, paperOf(null)),
  ];
}

test("no figure, date or time depends on the phone's zone", () => {
  fc.assert(
    fc.property(anyContents(), anyZone, (contents, zone) => {
      const show = () => everythingShown(contents);

      expect(inMachineZone(zone, show)).toEqual(inMachineZone("UTC", show));
    }),
    { numRuns: 30 },
  );
});
