import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "./theme";
import { type ColorName, radius, size as sizes } from "./tokens";

/** A colour that has a tint to stand on. */
export type Hue = "accent" | "sage" | "amber" | "dusk";

type Props = { glyph: LucideIcon; color?: ColorName; size?: number };

/** Always decoration: the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({ glyph: Glyph, color = "text", size = sizes.icon }: Props) {
  const colors = useColors();
  return <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />;
});

export function IconTile({ glyph, hue }: { glyph: LucideIcon; hue: Hue }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${hue}Tint`] }]}>
      <Icon glyph={glyph} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.sm,
    alignItems: "center",
    justifyContent: "center",
  },
});
