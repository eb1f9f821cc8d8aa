import { PRESETS_PER_KIND } from "./limits";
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

/** The presets with one changed or, if it is new, added at the end of its list. */
export function withPreset(presets: readonly Preset[], preset: Preset): Preset[] {
  const list = presetList(presets, preset.kind);
  const index = list.findIndex(({ id }) => id === preset.id);
  return withList(
    presets,
    preset.kind,
    index === -1 ? [...list, preset].slice(0, PRESETS_PER_KIND.max) : list.with(index, preset),
  );
}

/** The others keep their numbers, so that an Undo can put it back in its place. The last one stays. */
export function withoutPreset(presets: readonly Preset[], { id, kind }: Preset): Preset[] {
  const isLast = presetList(presets, kind).length <= PRESETS_PER_KIND.min;
  return presets.filter((preset) => isLast || preset.id !== id);
}

export function withPresetMoved(
  presets: readonly Preset[],
  { id, kind }: Preset,
  step: 1 | -1,
): Preset[] {
  const list = presetList(presets, kind);
  const from = list.findIndex((preset) => preset.id === id);
  if (from !== -1) list.splice(Math.max(0, from + step), 0, ...list.splice(from, 1));
  return withList(presets, kind, list);
}

/** All presets, with those of one kind replaced by `list` and numbered in its order. */
function withList(presets: readonly Preset[], kind: PresetKind, list: Preset[]): Preset[] {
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
    return isSameList(list, defaultList(kind, from)) ? defaultList(kind, to) : list.map(asOwn);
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

/** Without a default's id it cannot pass for one, even if its values are the other unit's. */
function asOwn(preset: Preset): Preset {
  return { ...preset, id: preset.id.replace(/^default-/, "own-") };
}

function isSameList(a: Preset[], b: Preset[]): boolean {
  const describe = (list: Preset[]) => list.map(({ id, valueMl }) => `${id} ${valueMl}`).join();
  return describe(a) === describe(b);
}
