import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { GLIDE } from "../useEntrance";
import { noteOtherTouch } from "../useSteadyPress";

const PULL_TO_CLOSE = 100;

/** A quick flick closes the sheet too, if it is longer than a tremor. */
const FLICK = { distance: 32, speed: 900 };

/** Lets a sheet be dragged down, and away if there is an `onDismiss`. */
export function usePullToClose(onDismiss?: () => void) {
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

  return { drag, pulled };
}
