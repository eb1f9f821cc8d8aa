import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader say a message. Live regions would do this on Android only. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces a message when it appears, and again when it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announce(message), [message]);
}
