import { useEffect, useRef } from "react";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";

import { durationMs } from "./tokens";

// Reanimated skips a timing when the phone asks for reduced motion.
export const GLIDE = { duration: durationMs.slide, easing: Easing.out(Easing.cubic) };

/**
 * How far a view has come in, from 0 to 1. It starts from `onLayout`, because on a phone an
 * animation started before the native view exists can be dropped.
 */
export function useEntrance(isShown: boolean) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const isLaidOut = useRef(false);

  useEffect(() => {
    if (isLaidOut.current) progress.set(withTiming(isShown ? 1 : 0, GLIDE));
  }, [isShown, progress]);

  function onLayout() {
    if (!isLaidOut.current) progress.set(withTiming(isShown ? 1 : 0, GLIDE));
    isLaidOut.current = true;
  }

  return { progress, onLayout };
}
