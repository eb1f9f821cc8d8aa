import { useId } from "react";
import type { GestureResponderEvent } from "react-native";

const BOUNCE_MS = 500;
const BOUNCE_DISTANCE = 24;

type Press = { control: string; timeStamp: number; x: number; y: number };

let lastPress: Press | undefined;

/**
 * An unsteady hand taps twice, and the second tap lands on whatever the first has brought under the
 * finger: Void under a sheet's Save, or the next toast's Undo. This drops that second tap.
 */
export function useSteadyPress(onPress: (() => void) | undefined) {
  const control = useId();

  return ({ timeStamp, nativeEvent }: GestureResponderEvent) => {
    if (accept({ control, timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY })) onPress?.();
  };
}

function accept(press: Press): boolean {
  if (lastPress && isBounce(lastPress, press)) return false;
  lastPress = press;
  return true;
}

/** The same control twice is no bounce: that is how 00 is typed. */
function isBounce(first: Press, second: Press): boolean {
  return (
    second.control !== first.control &&
    Math.abs(second.timeStamp - first.timeStamp) < BOUNCE_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < BOUNCE_DISTANCE
  );
}
