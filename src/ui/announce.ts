import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has the screen reader say a message. Live regions would do this on Android only. */
export function announce(message: string, { interrupt = false } = {}): void {
  if (Platform.OS === "ios") {
    // Unless it is queued, VoiceOver drops it when the focus moves.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: !interrupt });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces a message when it appears, and again when it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announce(message), [message]);
}
