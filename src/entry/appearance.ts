import type { LucideIcon } from "lucide-react-native";
import Coffee from "lucide-react-native/icons/coffee";
import CupSoda from "lucide-react-native/icons/cup-soda";
import Droplet from "lucide-react-native/icons/droplet";
import Droplets from "lucide-react-native/icons/droplets";
import GlassWater from "lucide-react-native/icons/glass-water";
import Leaf from "lucide-react-native/icons/leaf";
import Soup from "lucide-react-native/icons/soup";
import Wine from "lucide-react-native/icons/wine";

import { type DrinkType, type Entry, type EntryKind, isDrink } from "../diary/entry";
import type { Hue } from "../ui/Icon";

export const KIND_HUES = { void: "accent", intake: "sage", leak: "amber" } satisfies Record<
  EntryKind,
  Hue
>;

export const KIND_ICONS: Record<EntryKind, LucideIcon> = {
  void: Droplet,
  intake: GlassWater,
  leak: Droplets,
};

export const DRINK_ICONS: Record<DrinkType, LucideIcon> = {
  water: GlassWater,
  coffee: Coffee,
  tea: Leaf,
  soda: CupSoda,
  alcohol: Wine,
  soup: Soup,
};

export function iconOf(entry: Entry): LucideIcon {
  return isDrink(entry) ? DRINK_ICONS[entry.type] : KIND_ICONS[entry.kind];
}
