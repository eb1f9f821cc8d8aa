import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme";
import { type ColorName, radius, space } from "./tokens";
import { SpringyTouchable } from "./Touchable";

const VARIANTS = {
  primary: { fill: "accent", ink: "onAccent" },
  accent: { fill: "accentTint", ink: "accent" },
  sage: { fill: "sageTint", ink: "sage" },
  amber: { fill: "amberTint", ink: "amber" },
  dusk: { fill: "duskTint", ink: "dusk" },
  neutral: { fill: "track", ink: "text" },
  danger: { fill: "danger", ink: "onAccent" },
  dangerQuiet: { fill: "card", ink: "danger" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  waitsForRest?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = memo(function Button({
  label,
  variant = "primary",
  icon,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = VARIANTS[variant];

  return (
    <SpringyTouchable
      label={label}
      aria-busy={busy}
      style={[styles.pill, { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon glyph={icon} color={ink} size={20} />}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </SpringyTouchable>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
});
