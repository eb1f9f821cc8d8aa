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
import { PressOptions, useSteadyPress } from "./useSteadyPress";

const MovingPressable = Animated.createAnimatedComponent(Pressable);

const DIPPED_SCALE = 0.96;
const DIP = { duration: 80 };
const REBOUND = { duration: 260, dampingRatio: 0.55 };

type Props = Omit<PressableProps, "style" | "children" | `on${string}Press${string}`> &
  PressOptions & {
    /** What a screen reader calls it. */
    label: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
  };

/**
 * The base of every control: named, large enough for a thumb, and dipping when pressed. With
 * nothing to do when pressed, it is disabled.
 */
export function Touchable(props: Props) {
  const { style, ...control } = useControl(props);
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...control} />;
}

/** One that springs back. That takes too long to mount by the dozen, so keys and rows go without. */
export function SpringyTouchable(props: Props) {
  const { style, onPressIn, onPressOut, ...control } = useControl(props);
  const scale = useSharedValue(1);
  const motion = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <MovingPressable
      onPressIn={(event) => {
        onPressIn(event);
        scale.set(withTiming(DIPPED_SCALE, DIP));
      }}
      onPressOut={(event) => {
        onPressOut(event);
        scale.set(withSpring(1, REBOUND));
      }}
      style={[style, motion]}
      {...control}
    />
  );
}

function useControl({
  label,
  role,
  onPress,
  onLongPress,
  isKey,
  waitsForRest,
  disabled,
  style,
  ...rest
}: Props) {
  const steady = useSteadyPress({ onPress, onLongPress, isKey, waitsForRest });
  const isDisabled = disabled ?? !onPress;

  return {
    role: role ?? "button",
    "aria-label": label,
    disabled: isDisabled,
    style: [styles.target, style, isDisabled && styles.disabled],
    ...steady,
    ...rest,
  };
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.85, transform: [{ scale: DIPPED_SCALE }] },
  disabled: { opacity: 0.4 },
});
