import { aDrink, aVoid } from "../../../test/entries";
import { defaultNight } from "../night";
import { totalsOf, volumeTotalsOf } from "../totals";

test("a total has a volume only if one of its entries was measured", () => {
  const totals = totalsOf([aVoid({ volumeMl: 300 }), aVoid(), aDrink()], defaultNight);

  expect(volumeTotalsOf(totals)).toEqual({
    voided: { volumeMl: 300, measured: 1, count: 2 },
    intake: { volumeMl: null, measured: 0, count: 1 },
  });
});
