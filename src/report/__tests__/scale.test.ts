import * as fc from "fast-check";

import { anyEntries } from "../../../test/arbitraries";
import { reportOf } from "../../../test/report";
import { english } from "../../../test/texts";
import { trendOf } from "../../diary/clinic/trend";
import { hourlyPlot } from "../plot/hourlyPlot";
import { intakeMaximum, voidsMaximum } from "../plot/scale";
import { trendPlot } from "../plot/trendPlot";

test.each([
  [0, 2],
  [3, 4],
  [0.5, 0.6],
  [0.03, 0.1],
  [1.5, 2],
  [10.5, 12],
])("a peak of %d voids gets an axis to %d", (voids, top) => {
  expect(voidsMaximum([voids])).toBeCloseTo(top);
});

test.each([
  [0, "ml", 100],
  [375, "ml", 400],
  [1000, "ml", 1000],
  [12.7, "floz", 20],
])("a peak of %d %s gets an axis to %d", (amount, unit, top) => {
  expect(intakeMaximum([amount], unit)).toBe(top);
});

test("every bar of any diary lies within its plot", () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const report = reportOf(entries);
      const hourly = hourlyPlot(english, report, {
        intakeUnit: "floz",
        clockStyle: 24,
        hoursPerLabel: 3,
      });

      for (const bar of [...hourly.bars, ...trendPlot(english, trendOf(report.days)).bars]) {
        expect(bar.height).toBeLessThanOrEqual(1);
        expect(bar.left + bar.width).toBeLessThanOrEqual(1);
      }
    }),
  );
});
