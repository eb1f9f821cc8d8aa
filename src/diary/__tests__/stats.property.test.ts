import * as fc from "fast-check";

import { anyEntries, anyNight } from "../../../test/arbitraries";
import { summarize } from "../stats";

const anyStats = fc
  .tuple(anyEntries, anyNight)
  .map(([entries, night]) => summarize(entries, night));

const sum = (values) => values.reduce((total, value) => total + value, 0);

test("the bins add up to the totals", () => {
  fc.assert(
    fc.property(anyStats, ({ hourBins, daysCovered, voids, totalIntakeMl }) => {
      expect(sum(hourBins.map((bin) => bin.voids)) * daysCovered).toBeCloseTo(voids);
      expect(sum(hourBins.map((bin) => bin.intakeMl)) * daysCovered).toBeCloseTo(totalIntakeMl);
    }),
  );
});

test("daytime and night add up to the voids", () => {
  fc.assert(
    fc.property(anyStats, (stats) => {
      expect(stats.dayVoids + stats.nightVoids).toBe(stats.voids);
      expect(stats.dayVoidsPerDay + stats.nightVoidsPerDay).toBeCloseTo(stats.voidsPerDay);
    }),
  );
});

test("swapping the ends of the night swaps daytime and night", () => {
  fc.assert(
    fc.property(anyEntries, anyNight, (entries, night) => {
      const swapped = { nightStartMin: night.nightEndMin, nightEndMin: night.nightStartMin };

      expect(summarize(entries, swapped).nightVoids).toBe(summarize(entries, night).dayVoids);
    }),
  );
});
