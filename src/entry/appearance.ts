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

import { type DrinkType, type Entry, isDrink } from "../diary/entry";
import type { Hue } from "../ui/Icon";

import { type Loggable, loggableOf } from "./loggables";

export const KIND_HUES: Record<Loggable, Hue> = {
  void: "accent",
  intake: "sage",
  leak: "amber",
  up: "dusk",
  bed: "dusk",
};

export const KIND_ICONS: Record<Loggable, LucideIcon> = {
  void: Droplet,
  intake: GlassWater,
  leak: Droplets,
  up: Sunrise,
  bed: Bed,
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
  return isDrink(entry) ? DRINK_ICONS[entry.type] : KIND_ICONS[loggableOf(entry)];
}
