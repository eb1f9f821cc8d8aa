import { defaultPresets, presetList, presetsInUnit, withList } from "../presets";

const valuesOf = (presets, kind) => presetList(presets, kind).map(({ valueMl }) => valueMl);
const withVoidValues = (values) =>
  withList(
    defaultPresets,
    "void",
    values.map((valueMl) => ({ id: `${valueMl}`, kind: "void", valueMl, sortOrder: 0 })),
  );

test("a list follows its sort order", () => {
  expect(valuesOf(defaultPresets.toReversed(), "intake")).toEqual([100, 250, 500]);
});

test("a replaced list is numbered in the order given", () => {
  expect(presetList(withVoidValues([300, 20]), "void")).toMatchObject([
    { valueMl: 300, sortOrder: 0 },
    { valueMl: 20, sortOrder: 1 },
  ]);
});

test("replacing one list leaves the other", () => {
  expect(valuesOf(withVoidValues([300]), "intake")).toEqual([100, 250, 500]);
});

test("default presets become round ounces", () => {
  const presets = presetsInUnit(defaultPresets, "ml", "floz");

  expect(valuesOf(presets, "void")).toEqual([59, 118, 237]);
  expect(valuesOf(presets, "intake")).toEqual([118, 237, 355]);
});

test("default presets return with mL", () => {
  const inOunces = presetsInUnit(defaultPresets, "ml", "floz");

  expect(presetsInUnit(inOunces, "floz", "ml")).toEqual(defaultPresets);
});

test.each([[[150, 100, 200]], [[50, 100]], [[200, 100, 50]], [[50, 100, 200, 400]]])(
  "the edited list %j is kept when the unit changes",
  (values) => {
    expect(valuesOf(presetsInUnit(withVoidValues(values), "ml", "floz"), "void")).toEqual(values);
  },
);
