import { at, aVoid, usualDays, voidAt } from "../../../test/entries";
import { reportOf } from "../../../test/report";
import { english } from "../../../test/texts";
import { trendOf } from "../../diary/clinic/trend";
import { trendPlot } from "../plot/trendPlot";

const plotOf = (entries) => trendPlot(english, trendOf(reportOf(entries).days));

test("each of three diaries has its first bar dated, with the year", () => {
  const entries = ["2026-01", "2026-06", "2027-01"].flatMap((month) =>
    [4, 5, 6, 7].map((date) => aVoid(at(`${month}-0${date} 09:00`))),
  );

  expect(plotOf(entries).labels.map(({ text }) => text)).toEqual(["4/1/26", "4/6/26", "4/1/27"]);
});

test("a day's overnight voids stand in front of its whole count", () => {
  const { bars, leftAxis } = plotOf([...usualDays(4), voidAt("5 01:00"), voidAt("5 04:00")]);

  expect(bars.map(({ look, height }) => [look, height * leftAxis.max])).toEqual([
    ["daytime", 8],
    ["overnight", 2],
  ]);
});
