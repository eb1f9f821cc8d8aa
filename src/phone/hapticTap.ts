import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export function hapticTap(): void {
  // Android's view feedback needs no VIBRATE permission, and every version has this kind.
  const tap =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);

  tap.catch(() => {
    // The entry is saved, and the toast says so.
  });
}
