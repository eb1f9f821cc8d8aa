import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, useWindowDimensions } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "../theme";
import { space } from "../tokens";
import { useEntrance } from "../useEntrance";
import { useSteadyPress } from "../useSteadyPress";

import { useSheet } from "./sheets";
import { useAndroidBack } from "./useAndroidBack";

type Props = {
  title: string;
  tall: boolean | undefined;
  /** How far a finger has dragged the sheet down. */
  pulled: SharedValue<number>;
  onCancel: (() => void) | undefined;
  onBackdrop: () => void;
  children: ReactNode;
};

/** Dims the screen, and slides a sheet's panel in and out without drawing the panel again. */
export function SheetFrame({ title, tall, pulled, onCancel, onBackdrop, children }: Props) {
  const backgroundColor = useColors().scrim;
  const paddingTop = useSafeAreaInsets().top + space.xs;
  const { height } = useWindowDimensions();
  const { isOpen, isOnTop } = useSheet();
  const { progress, onLayout } = useEntrance(isOpen);
  const backdrop = useSteadyPress({ onPress: onBackdrop });
  useAndroidBack(isOnTop, () => onCancel?.());

  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + pulled.get() }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, fade]}>
        <Pressable testID="backdrop" aria-hidden tabIndex={-1} {...backdrop} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onCancel}
          onLayout={onLayout}
          style={[tall ? styles.fill : styles.shrink, !isOpen && styles.leaving, slide]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  shrink: { flexShrink: 1 },
  leaving: { pointerEvents: "box-only" },
});
