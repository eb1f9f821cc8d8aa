import * as fc from "fast-check";

import { at, localTime } from "../../../test/entries";
import { LONDON, LOS_ANGELES, NEW_YORK } from "../../../test/zones";
import { localTimeOf, MINUTE_MS } from "../localTime";
import { isTooFarAhead, retime } from "../retime";

test("an entry from another zone keeps its offset when its time is edited", () => {
  const moved = retime(
    at("2025-06-02 01:00", 540),
    localTime("2025-06-02 02:00"),
    LOS_ANGELES,
    Infinity,
  );

  expect(moved).toEqual({ occurredAt: Date.parse("2025-06-01T17:00Z"), tzOffsetMin: 540 });
});

test("an entry moved across a clock change takes the offset of its new time", () => {
  const moved = retime(
    at("2025-03-10 12:00", -240),
    localTime("2025-03-08 21:30"),
    NEW_YORK,
    Infinity,
  );

  expect(moved).toEqual({ occurredAt: Date.parse("2025-03-09T02:30Z"), tzOffsetMin: -300 });
});

test("an entry moved to just after a clock change takes the new offset", () => {
  const moved = retime(
    at("2025-03-09 01:30", -300),
    localTime("2025-03-09 03:00"),
    NEW_YORK,
    Infinity,
  );

  expect(moved.tzOffsetMin).toBe(-240);
});

test.each([-240, -300])("an edit within the repeated hour stays at offset %i", (offset) => {
  const moved = retime(
    at("2025-11-02 01:30", offset),
    localTime("2025-11-02 01:45"),
    NEW_YORK,
    Infinity,
  );

  expect(moved).toEqual(at("2025-11-02 01:45", offset));
});

test.each(["01:00:00", "01:00:59"])("a time of %s leaves 01:00:42 as it is", (time) => {
  const moment = at("2025-06-02 01:00:42", -240);

  expect(retime(moment, localTime(`2025-06-02 ${time}`), NEW_YORK, Infinity)).toEqual(moment);
});

test("five minutes ahead passes, and a millisecond more does not", () => {
  expect(isTooFarAhead(301_000, 1000)).toBe(false);
  expect(isTooFarAhead(301_001, 1000)).toBe(true);
});

test("at the second 01:10 in London, 01:50 is the first one, twenty minutes ago", () => {
  const now = at("2026-10-25 01:10", 0);

  expect(retime(now, localTime("2026-10-25 01:50"), LONDON, now.occurredAt)).toEqual(
    at("2026-10-25 01:50", 60),
  );
});

test.each([-300, -240])(
  "an entry saved at the skipped 02:30, at offset %i, can be corrected",
  (offset) => {
    const now = at("2027-03-14 08:00", -240).occurredAt;

    const moved = retime(
      at("2027-03-14 02:30", offset),
      localTime("2027-03-14 07:30"),
      NEW_YORK,
      now,
    );

    expect(moved).toEqual(at("2027-03-14 07:30", -240));
  },
);

test("a wall-clock time that has already passed here is never refused", () => {
  const anyClockChange = fc.constantFrom(
    [LONDON, "2026-10-25T01:00Z"],
    [LONDON, "2027-03-28T01:00Z"],
    [NEW_YORK, "2026-11-01T06:00Z"],
    [NEW_YORK, "2027-03-14T07:00Z"],
  );
  const minutes = (min, max) => fc.integer({ min, max }).map((count) => count * MINUTE_MS);
  const anyOffset = fc.constantFrom(-480, -300, -240, 0, 60, 540);

  fc.assert(
    fc.property(
      anyClockChange,
      minutes(-180, 360),
      minutes(0, 300),
      minutes(0, 600),
      anyOffset,
      ([zone, change], sinceChange, ago, entryAge, tzOffsetMin) => {
        const now = Date.parse(change) + sinceChange;
        const passed = localTimeOf({ occurredAt: now - ago, tzOffsetMin: zone(now - ago) });

        const moved = retime({ occurredAt: now - entryAge, tzOffsetMin }, passed, zone, now);

        expect([localTimeOf(moved), isTooFarAhead(moved.occurredAt, now)]).toEqual([passed, false]);
      },
    ),
    { numRuns: 3000 },
  );
});
