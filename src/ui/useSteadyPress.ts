import { useContext, useId, useRef } from "react";
import type { GestureResponderEvent } from "react-native";
import { createStore } from "zustand";

import { SheetId } from "./sheet/sheets";

/*
 * Rill's one rule for an unsteady hand, which every control goes through:
 *
 * A tap within a second of one that counted is ignored if it is on the same control, or on the same
 * spot, where the first may have brought something else under the finger. Only a key counts every
 * tap, once its sheet is in front: that is how 250 and 00 are typed.
 */
const SETTLE_MS = 1000;
const SAME_SPOT = 32;

/** Where a touch that Rill's controls did not see has ended is not known, so this pause is short. */
const OTHER_TOUCH_MS = 500;

/** A long press can remove its control, which then never sees the finger lift. */
const LIKELY_HOLD_MS = 2000;

type Press = { control: string; sheet: number; x: number; y: number; downAt: number; upAt: number };

export const recentTouches = createStore(() => ({
  press: null as Press | null,
  otherTouchAt: -Infinity,
}));

/** For the end of a swipe or of a system dialog, after which a finger can bounce too. */
export function noteOtherTouch(): void {
  recentTouches.setState({ otherTouchAt: performance.now() });
}

function isMeant(press: Press, isKey: boolean): boolean {
  const { press: last, otherTouchAt } = recentTouches.getState();
  if (performance.now() - otherTouchAt < OTHER_TOUCH_MS) return false;
  // A screen reader's taps are timed by another clock than the finger's, and may seem earlier.
  if (!last || press.downAt < last.downAt || press.downAt - last.upAt >= SETTLE_MS) return true;
  if (isKey && press.sheet === last.sheet) return true;

  const isSameSpot = Math.hypot(press.x - last.x, press.y - last.y) < SAME_SPOT;
  return press.control !== last.control && !isSameSpot;
}

export type PressOptions = {
  onPress: (() => void) | undefined;
  onLongPress?: () => void;
  /** Every tap counts, however quick. */
  isKey?: boolean;
  /** A run of taps counts once, however long it lasts. */
  waitsForRest?: boolean;
};

/** Handlers for a `Pressable`, which call an action only for a press that was meant. */
export function useSteadyPress({
  onPress,
  onLongPress,
  isKey = false,
  waitsForRest,
}: PressOptions) {
  const control = useId();
  const sheet = useContext(SheetId);
  const touchedAt = useRef(-Infinity);

  function act({ timeStamp, nativeEvent }: GestureResponderEvent, action?: () => void, holdMs = 0) {
    // A screen reader presses with no touch before it.
    const downAt = timeStamp - touchedAt.current < LIKELY_HOLD_MS ? touchedAt.current : timeStamp;
    const { pageX: x, pageY: y } = nativeEvent;
    const press = { control, sheet, x, y, downAt, upAt: timeStamp + holdMs };
    if (isMeant(press, isKey)) {
      recentTouches.setState({ press });
      action?.();
    } else if (waitsForRest && recentTouches.getState().press?.control === control) {
      recentTouches.setState({ press });
    }
  }

  /** A long press is accepted while the finger is still down. */
  function noteLift({ timeStamp }: GestureResponderEvent) {
    const { press } = recentTouches.getState();
    if (press?.downAt === touchedAt.current) {
      recentTouches.setState({ press: { ...press, upAt: timeStamp } });
    }
  }

  return {
    onPressIn: ({ timeStamp }: GestureResponderEvent) => void (touchedAt.current = timeStamp),
    onPressOut: noteLift,
    onPress: (event: GestureResponderEvent) => act(event, onPress),
    onLongPress:
      onLongPress && ((event: GestureResponderEvent) => act(event, onLongPress, LIKELY_HOLD_MS)),
  };
}
