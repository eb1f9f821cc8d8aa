import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { GLIDE, useEntrance } from "../useEntrance";
import { noteOtherTouch } from "../useSteadyPress";

const PULL_TO_CLOSE = 100;

/** A quick flick closes the sheet too, if it is longer than a tremor. */
const FLICK = { distance: 32, speed: 900 };

/** Slides a sheet in and out, and lets it be dragged away if there is an `onDismiss`. */
export function useSheetMotion(isOpen: boolean, onDismiss?: () => void) {
  const { height } = useWindowDimensions();
  const { progress, onLayout } = useEntrance(isOpen);
  const pulled = useSharedValue(0);

  const drag = Gesture.Pan()
    .withTestId("sheet-drag")
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, completed) => {
      scheduleOnRN(noteOtherTouch);
      const enough = velocityY > FLICK.speed ? FLICK.distance : PULL_TO_CLOSE;
      if (completed && onDismiss && translationY > enough) scheduleOnRN(onDismiss);
      else pulled.set(withTiming(0, GLIDE));
    });

  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + pulled.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return { drag, onLayout, panelStyle, scrimStyle };
}
