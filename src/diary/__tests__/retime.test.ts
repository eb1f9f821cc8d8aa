import { at, localTime } from "../../../test/entries";
import { LOS_ANGELES, NEW_YORK } from "../../../test/zones";
import { isTooFarAhead, retime } from "../retime";

test("an entry from another zone keeps its offset when its time is edited", () => {
  const moved = retime(at("2025-06-02 01:00", 540), localTime("2025-06-02 02:00"), LOS_ANGELES);

  expect(moved).toEqual({ occurredAt: Date.parse("2025-06-01T17:00Z"), tzOffsetMin: 540 });
});

test("an entry moved across a clock change takes the offset of its new time", () => {
  const moved = retime(at("2025-03-10 12:00", -240), localTime("2025-03-08 21:30"), NEW_YORK);

  expect(moved).toEqual({ occurredAt: Date.parse("2025-03-09T02:30Z"), tzOffsetMin: -300 });
});

test("an entry moved to just after a clock change takes the new offset", () => {
  const moved = retime(at("2025-03-09 01:30", -300), localTime("2025-03-09 03:00"), NEW_YORK);

  expect(moved.tzOffsetMin).toBe(-240);
});

test.each([-240, -300])("an edit within the repeated hour stays at offset %i", (offset) => {
  const moved = retime(at("2025-11-02 01:30", offset), localTime("2025-11-02 01:45"), NEW_YORK);

  expect(moved).toEqual(at("2025-11-02 01:45", offset));
});

test.each(["01:00:00", "01:00:59"])("a time of %s leaves 01:00:42 as it is", (time) => {
  const moment = at("2025-06-02 01:00:42", -240);

  expect(retime(moment, localTime(`2025-06-02 ${time}`), NEW_YORK)).toEqual(moment);
});

test("five minutes ahead passes, and a millisecond more does not", () => {
  expect(isTooFarAhead(301_000, 1000)).toBe(false);
  expect(isTooFarAhead(301_001, 1000)).toBe(true);
});
