import * as fc from "fast-check";

import { anyEntries } from "../../../test/arbitraries";
import { defaultNight } from "../../diary/night";
import { summarize } from "../../diary/stats";
import { chartScale } from "../scale";

test.each([
  [0, 2],
  [3, 4],
  [0.5, 0.6],
  [0.03, 0.1],
  [1.5, 2],
])("a peak of %d voids gets an axis to %d", (voids, top) => {
  expect(chartScale([{ voids, intakeMl: 0 }], "ml").voidsMax).toBeCloseTo(top);
});

test.each([
  [0, "ml", 100],
  [375, "ml", 400],
  [1000, "ml", 1000],
  [375, "floz", 20],
])("a peak of %d mL, shown in %s, gets an axis to %d", (intakeMl, unit, top) => {
  expect(chartScale([{ voids: 0, intakeMl }], unit).intakeMax).toBe(top);
});

test("every value of any diary lies within its axis", () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const scale = chartScale(summarize(entries, defaultNight).hourBins, "floz");

      expect(Math.max(...scale.voids) / scale.voidsMax).toBeLessThanOrEqual(1);
      expect(Math.max(...scale.intake) / scale.intakeMax).toBeLessThanOrEqual(1);
    }),
  );
});
