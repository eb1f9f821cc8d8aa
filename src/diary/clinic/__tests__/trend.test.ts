import { aVoid, jan, times, usualDays } from "../../../../test/entries";
import { reportOf } from "../../../../test/report";
import { DAY_MS } from "../../localTime";
import { trendOf } from "../trend";

const aVoidADay = (count) =>
  times(count, (index) => aVoid({ occurredAt: jan("1 09:00").occurredAt + index * DAY_MS }));

test.each([
  [92, "day", 92],
  [93, "month", 4],
])("%i days have a step a %s", (count, period, steps) => {
  const trend = trendOf(reportOf(aVoidADay(count)).days);

  expect([trend.period, trend.steps.length]).toEqual([period, steps]);
});

test("a month's step is the mean of its full days alone", () => {
  const [january] = trendOf(reportOf([...aVoidADay(93), ...usualDays(4, 5)]).days).steps;

  expect(january.daytime).toEqual({ voids: 7, isFull: true });
});
