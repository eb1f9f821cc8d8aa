import { toMl, type VolumeUnit } from "./units";

export const PRESET_KINDS = ["void", "intake"] as const;
export type PresetKind = (typeof PRESET_KINDS)[number];

export type Preset = { id: string; kind: PresetKind; valueMl: number; sortOrder: number };

const DEFAULT_AMOUNTS: Record<VolumeUnit, Record<PresetKind, number[]>> = {
  ml: { void: [50, 100, 200], intake: [100, 250, 500] },
  floz: { void: [2, 4, 8], intake: [4, 8, 12] },
};

export const defaultPresets = PRESET_KINDS.flatMap((kind) => defaultList(kind, "ml"));

/** One kind's presets, in the order of their chips. */
export function presetList(presets: readonly Preset[], kind: PresetKind): Preset[] {
  return presets.filter((preset) => preset.kind === kind).sort((a, b) => a.sortOrder - b.sortOrder);
}

/** All presets, with those of one kind replaced by `list` and numbered in its order. */
export function withList(presets: readonly Preset[], kind: PresetKind, list: Preset[]): Preset[] {
  return [
    ...presets.filter((preset) => preset.kind !== kind),
    ...list.map((preset, sortOrder) => ({ ...preset, sortOrder })),
  ];
}

/** A list that is still the default becomes the new unit's round one. An edited list stays. */
export function presetsInUnit(
  presets: readonly Preset[],
  from: VolumeUnit,
  to: VolumeUnit,
): Preset[] {
  return PRESET_KINDS.flatMap((kind) => {
    const list = presetList(presets, kind);
    return haveSameValues(list, defaultList(kind, from)) ? defaultList(kind, to) : list;
  });
}

function defaultList(kind: PresetKind, unit: VolumeUnit): Preset[] {
  return DEFAULT_AMOUNTS[unit][kind].map((amount, sortOrder) => ({
    id: `default-${kind}-${sortOrder}`,
    kind,
    valueMl: toMl(amount, unit),
    sortOrder,
  }));
}

function haveSameValues(a: Preset[], b: Preset[]): boolean {
  return a.length === b.length && a.every((preset, index) => preset.valueMl === b[index]?.valueMl);
}
