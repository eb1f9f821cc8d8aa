import { useEffect, useEffectEvent, useRef } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";

import { announce } from "../announce";
import { Text } from "../Text";
import { durationMs } from "../tokens";

import { useSheet } from "./sheets";

/** Names a sheet, and tells a screen reader once the sheet has arrived. */
export function SheetTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  const view = useRef<View>(null);
  const { isOnTop } = useSheet();
  const sayTitle = useEffectEvent(() => announce(subtitle ? `${title}, ${subtitle}` : title));

  useEffect(() => {
    if (!isOnTop) return;
    const timer = setTimeout(() => {
      // TalkBack leaves a hidden screen by itself. VoiceOver has to be moved.
      if (Platform.OS !== "ios") sayTitle();
      else if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, "focus");
    }, durationMs.slide);
    return () => clearTimeout(timer);
  }, [isOnTop]);

  return (
    <View ref={view} accessible role="heading" style={styles.title}>
      <Text variant="strong" centered>
        {title}
      </Text>
      {subtitle && (
        <Text variant="detail" color="textSoft" centered>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
