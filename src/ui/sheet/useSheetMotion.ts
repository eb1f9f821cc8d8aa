import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durationMs } from "../tokens";

const PULL_TO_CLOSE = 100;

// Reanimated skips a timing when the phone asks for reduced motion.
const SLIDE = { duration: durationMs.slide, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in and out, and lets it be dragged away if there is an `onDismiss`. */
export function useSheetMotion(isOpen: boolean, onDismiss?: () => void) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : height, SLIDE));
  }, [isOpen, height, offset]);

  const drag = Gesture.Pan()
    .withTestId("sheet-drag")
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, completed) => {
      if (completed && onDismiss && translationY > PULL_TO_CLOSE) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, SLIDE));
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return { drag, panelStyle, scrimStyle };
}
