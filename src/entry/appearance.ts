import type { LucideIcon } from "lucide-react-native";
import Bed from "lucide-react-native/icons/bed";
import Coffee from "lucide-react-native/icons/coffee";
import CupSoda from "lucide-react-native/icons/cup-soda";
import Droplet from "lucide-react-native/icons/droplet";
import Droplets from "lucide-react-native/icons/droplets";
import GlassWater from "lucide-react-native/icons/glass-water";
import Leaf from "lucide-react-native/icons/leaf";
import Soup from "lucide-react-native/icons/soup";
import Sunrise from "lucide-react-native/icons/sunrise";
import Wine from "lucide-react-native/icons/wine";

import {
  type DrinkType,
  type Entry,
  type EntryKind,
  isDrink,
  isMark,
  type MarkType,
} from "../diary/entry";
import type { Hue } from "../ui/Icon";

export const KIND_HUES = {
  void: "accent",
  intake: "sage",
  leak: "amber",
  mark: "dusk",
} satisfies Record<EntryKind, Hue>;

export const KIND_ICONS = { void: Droplet, intake: GlassWater, leak: Droplets };

export const MARK_ICONS: Record<MarkType, LucideIcon> = { up: Sunrise, bed: Bed };

export const DRINK_ICONS: Record<DrinkType, LucideIcon> = {
  water: GlassWater,
  coffee: Coffee,
  tea: Leaf,
  soda: CupSoda,
  alcohol: Wine,
  soup: Soup,
};

export function iconOf(entry: Entry): LucideIcon {
  if (isDrink(entry)) return DRINK_ICONS[entry.type];
  return isMark(entry) ? MARK_ICONS[entry.type] : KIND_ICONS[entry.kind];
}
