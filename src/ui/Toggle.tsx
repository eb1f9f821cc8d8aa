import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useCardSurface, useColors } from "./theme";
import { durationMs, radius, space } from "./tokens";
import { Touchable } from "./Touchable";

const TRAVEL = 20;

type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** A switch whose whole row is the target. */
export function Toggle({ label, isOn, onChange }: Props) {
  const colors = useColors();
  const surface = useCardSurface();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, { duration: durationMs.slide }) }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, surface]}
    >
      <Text variant="strong">{label}</Text>
      <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
        <Animated.View testID="knob" style={[styles.knob, { backgroundColor: colors.card }, slide]}>
          {isOn && <Icon glyph={Check} color="accent" size={16} />}
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
