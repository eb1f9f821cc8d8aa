import { localTime } from "../../../test/entries";
import { dayOf, localTimeAt, localTimeOf, minuteOf, toIsoDate, toIsoDateTime } from "../localTime";

test("an offset is east-positive", () => {
  const inTokyo = { occurredAt: Date.parse("2025-06-01T16:00:00Z"), tzOffsetMin: 540 };

  expect(toIsoDateTime(localTimeOf(inTokyo))).toBe("2025-06-02 01:00:00");
});

test.each(["2027-01-06", "1969-12-30"])("the last second of %s is in its last minute", (date) => {
  const time = localTime(`${date} 23:59:59`);

  expect([toIsoDate(dayOf(time)), minuteOf(time)]).toEqual([date, 1439]);
});

test("a day and a minute make a time", () => {
  expect(toIsoDateTime(localTimeAt(1, 90))).toBe("1970-01-02 01:30:00");
});
