import { useContext, useId, useRef } from "react";
import type { GestureResponderEvent } from "react-native";

import { SheetId } from "./sheet/sheets";

/*
 * Rill's one rule for an unsteady hand. Every control goes through it.
 *
 * 1. A key counts every tap, once its sheet is in front: that is how 250 and 00 are typed.
 * 2. Any other control ignores a second tap within a second.
 * 3. A tap within half a second of the last, and on the same spot, is a bounce. It would land on
 *    whatever the first has brought under the finger, so it is ignored.
 */
const REPEAT_MS = 1000;
const BOUNCE_MS = 500;
const BOUNCE_DISTANCE = 32;

/** A long press can remove its control, which then never sees the finger lift. */
const LIKELY_HOLD_MS = 2000;

type Press = { control: string; sheet: number; x: number; y: number; downAt: number; upAt: number };

let lastPress: Press | undefined;

function isMeant(press: Press, isKey: boolean): boolean {
  // A screen reader's taps are timed by another clock than the finger's.
  if (!lastPress || press.downAt < lastPress.downAt) return true;
  if (isKey && press.sheet === lastPress.sheet) return true;

  const pauseMs = press.downAt - lastPress.upAt;
  if (press.control === lastPress.control) return pauseMs >= REPEAT_MS;
  const isSameSpot = Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < BOUNCE_DISTANCE;
  return !isSameSpot || pauseMs >= BOUNCE_MS;
}

function accept(press: Press, isKey: boolean): boolean {
  if (!isMeant(press, isKey)) return false;
  lastPress = press;
  return true;
}

/** A long press is accepted while the finger is still down. */
function noteLift(downAt: number, upAt: number): void {
  if (lastPress?.downAt === downAt) lastPress.upAt = upAt;
}

type Actions = { onPress?: () => void; onLongPress?: () => void; isKey?: boolean };

/** Handlers for a `Pressable`, which call an action only for a press that was meant. */
export function useSteadyPress({ onPress, onLongPress, isKey = false }: Actions) {
  const control = useId();
  const sheet = useContext(SheetId);
  const touchedAt = useRef(-Infinity);

  function act({ timeStamp, nativeEvent }: GestureResponderEvent, action?: () => void, holdMs = 0) {
    // A screen reader presses with no touch before it.
    const downAt = timeStamp - touchedAt.current < LIKELY_HOLD_MS ? touchedAt.current : timeStamp;
    const press = {
      control,
      sheet,
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      downAt,
      upAt: timeStamp + holdMs,
    };
    if (accept(press, isKey)) action?.();
  }

  return {
    onPressIn: ({ timeStamp }: GestureResponderEvent) => void (touchedAt.current = timeStamp),
    onPressOut: ({ timeStamp }: GestureResponderEvent) => noteLift(touchedAt.current, timeStamp),
    onPress: (event: GestureResponderEvent) => act(event, onPress),
    onLongPress:
      onLongPress && ((event: GestureResponderEvent) => act(event, onLongPress, LIKELY_HOLD_MS)),
  };
}
