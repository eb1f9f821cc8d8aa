import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { size } from "./tokens";
import { useSteadyPress } from "./useSteadyPress";

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

const DIPPED_SCALE = 0.96;
const DIP = { duration: 80 };
const REBOUND = { duration: 260, dampingRatio: 0.55 };

type Props = Omit<PressableProps, "style" | "children" | `on${string}Press${string}`> & {
  onPress: (() => void) | undefined;
  onLongPress?: () => void;
  /** Every tap counts, however quick. */
  isKey?: boolean;
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * The base of every control: named, large enough for a thumb, and springing back from a press. With
 * nothing to do when pressed, it is disabled.
 */
export function Touchable({
  label,
  role = "button",
  onPress,
  onLongPress,
  isKey,
  disabled = !onPress,
  style,
  ...rest
}: Props) {
  const steady = useSteadyPress({ onPress, onLongPress, isKey });
  const scale = useSharedValue(1);
  const motion = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <SpringyPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...steady}
      onPressIn={(event) => {
        steady.onPressIn(event);
        scale.set(withTiming(DIPPED_SCALE, DIP));
      }}
      onPressOut={(event) => {
        steady.onPressOut(event);
        scale.set(withSpring(1, REBOUND));
      }}
      style={[styles.target, style, disabled && styles.disabled, motion]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  disabled: { opacity: 0.4 },
});
