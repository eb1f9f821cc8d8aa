import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { size } from "./tokens";
import { useSteadyPress } from "./useSteadyPress";

type Props = Omit<PressableProps, "style" | "children" | "onPress"> & {
  onPress: (() => void) | undefined;
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * The base of every control: named, large enough for a thumb, and dipping when pressed. With
 * nothing to do when pressed, it is disabled.
 */
export function Touchable({
  label,
  role = "button",
  onPress,
  disabled = !onPress,
  style,
  ...rest
}: Props) {
  const press = useSteadyPress(onPress);

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
