import {
  defaultPresets,
  presetList,
  presetsInUnit,
  withoutPreset,
  withPreset,
  withPresetMoved,
} from "../presets";

const valuesOf = (presets, kind) => presetList(presets, kind).map(({ valueMl }) => valueMl);
const withVoidValues = (values) => [
  ...values.map((valueMl, sortOrder) => ({ id: `${valueMl}`, kind: "void", valueMl, sortOrder })),
  ...presetList(defaultPresets, "intake"),
];

test("a list follows its sort order", () => {
  expect(valuesOf(defaultPresets.toReversed(), "intake")).toEqual([100, 250, 500]);
});

test("a list is numbered afresh when a preset is moved", () => {
  const presets = withVoidValues([20, 300]);

  expect(presetList(withPresetMoved(presets, presets[0], 1), "void")).toMatchObject([
    { valueMl: 300, sortOrder: 0 },
    { valueMl: 20, sortOrder: 1 },
  ]);
});

test("changing one list leaves the other", () => {
  const changed = withPreset(defaultPresets, { ...defaultPresets[0], valueMl: 300 });

  expect(valuesOf(changed, "intake")).toEqual([100, 250, 500]);
});

test("the last preset of a list cannot be removed", () => {
  const presets = withVoidValues([300]);

  expect(withoutPreset(presets, presets[0])).toEqual(presets);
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

test("own presets that happen to be round ounces survive a switch to ounces and back", () => {
  const edited = presetList(defaultPresets, "intake").map((preset, index) => ({
    ...preset,
    valueMl: [118, 237, 355][index],
  }));

  const switchedTwice = presetsInUnit(presetsInUnit(edited, "ml", "floz"), "floz", "ml");

  expect(valuesOf(switchedTwice, "intake")).toEqual([118, 237, 355]);
});
