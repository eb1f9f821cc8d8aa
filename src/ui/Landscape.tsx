import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { useColors } from "./theme";
import { radius, space } from "./tokens";
import { useIsScreenShort } from "./useIsScreenShort";

const FAR_HILL = "M0 14C50 0 100 2 160 11S280 18 330 8s50-5 60-2V42H0Z";
const NEAR_HILL = "M0 31c60-12 110-8 180 0s130-2 160-5 40 0 50 2V42H0Z";

/** Sky, sun and hills behind the top of a page, reaching under the status bar. */
export function Landscape({ children }: { children: ReactNode }) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isShort = useIsScreenShort();

  return (
    <LinearGradient
      colors={[colors.skyTop, colors.skyBottom]}
      style={[styles.sky, { paddingTop: top }]}
    >
      <View
        style={[styles.sun, { top: top + (isShort ? 0 : space.md), backgroundColor: colors.sun }]}
      />
      <View style={[styles.content, isShort && styles.shortContent]}>{children}</View>
      <Hills isShort={isShort} />
    </LinearGradient>
  );
}

const Hills = memo(function Hills({ isShort }: { isShort: boolean }) {
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.hills, isShort && styles.shortHills]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 42" preserveAspectRatio="none">
        <Path d={FAR_HILL} fill={colors.hill} />
        <Path d={NEAR_HILL} fill={colors.page} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { flexGrow: 1, justifyContent: "flex-end" },
  sun: { position: "absolute", right: space.xl, width: 38, height: 38, borderRadius: radius.pill },
  content: { paddingHorizontal: space.lg + space.xs, paddingTop: space.xl },
  // The overlap hides the hairline of sky that rounding can leave under the hills.
  hills: { height: 40, marginTop: space.sm, marginBottom: -1 },
  shortContent: { paddingTop: space.sm },
  shortHills: { height: 20, marginTop: space.xs },
});
