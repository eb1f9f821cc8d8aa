import { useIsFocused } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import { DrawnNext } from "../DrawnNext";
import { useIsTextLarge } from "../LargeText";
import { useSheet, useTopSheetId } from "../sheet/sheets";
import { space } from "../tokens";

import { placeInSlots } from "./slots";
import { ToastBar } from "./ToastBar";
import { asGone, type Toast, useToasts } from "./toasts";

/** Floats over the foot of a screen while that is in front, clear of the bar that is there. */
export function ToastStack({ barHeight }: { barHeight: number }) {
  const isFocused = useIsFocused();
  const isUnderSheet = useTopSheetId() !== undefined;
  if (!isFocused || isUnderSheet) return null;

  // A sheet that has just closed still covers them.
  return (
    <DrawnNext>
      <Slots bottom={barHeight + space.sm} />
    </DrawnNext>
  );
}

/** So few show that they never reach Void, and the rest wait. */
function Slots({ bottom }: { bottom: number }) {
  const toasts = useToasts((state) => state.toasts);
  const room = useIsTextLarge() ? 1 : 2;
  const newest = [...toasts].sort((a, b) => b.serial - a.serial).slice(0, room);
  const [lastSlots, setLastSlots] = useState<Toast[]>([]);
  const slots = placeInSlots(lastSlots, newest.toReversed());
  if (!shallow(slots, lastSlots)) setLastSlots(slots);

  return (
    <View style={[styles.stack, { bottom }]}>
      {slots.map((toast) => (
        <View key={toast.key} style={!newest.includes(toast) && styles.vacant}>
          <ToastBar toast={newest.includes(toast) ? toast : asGone(toast)} />
        </View>
      ))}
    </View>
  );
}

/**
 * The errors that arise while a sheet is open, in a place of their own that covers nothing. Other
 * toasts wait for it to close, since an Undo among its controls would be hit by mistake.
 */
export function SheetErrors() {
  const { isOnTop } = useSheet();
  const toasts = useToasts((state) => state.toasts);
  const [earlier] = useState(toasts);
  const errors = toasts.filter(
    (toast) => isOnTop && toast.isError && !toast.isGone && !earlier.includes(toast),
  );

  return errors.map((toast) => (
    <View key={toast.key} style={styles.error}>
      <ToastBar toast={toast} />
    </View>
  ));
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    flexDirection: "column-reverse",
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    pointerEvents: "box-none",
  },
  vacant: { pointerEvents: "none" },
  error: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
