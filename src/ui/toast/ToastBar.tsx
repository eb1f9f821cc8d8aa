import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Icon } from "../Icon";
import { useIsTextLarge } from "../LargeText";
import { Text } from "../Text";
import { TextButton } from "../TextButton";
import { useColors } from "../theme";
import { radius, size, space } from "../tokens";
import { useEntrance } from "../useEntrance";

import { dismissToast, expireToast, type Toast } from "./toasts";

/** A toast's time runs only while this shows it. */
export function ToastBar({ toast }: { toast: Toast }) {
  const isTextLarge = useIsTextLarge();
  const colors = useColors();
  const { progress, onLayout } = useEntrance(!toast.isGone);
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => toast.countdown?.run(() => expireToast(toast)), [toast]);

  function answer(run?: () => void) {
    dismissToast(toast.key);
    run?.();
  }

  return (
    // This view does not fade, since iOS lets a touch through a view that is transparent.
    <View
      testID="toast"
      collapsable={false}
      aria-hidden={toast.isGone}
      onLayout={onLayout}
      style={toast.isGone && styles.gone}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.toast }, fade]}>
        <View style={[styles.message, isTextLarge && styles.wholeLine]}>
          {toast.isError && <Icon glyph={CircleAlert} color="toastAction" />}
          <View style={styles.texts}>
            <Text role={toast.isError ? "alert" : "status"} color="onToast">
              {toast.message}
            </Text>
            {toast.detail && (
              <Text variant="detail" color="onToast">
                {toast.detail}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.actions}>
          {toast.actions?.map(({ label, run }) => (
            <TextButton
              key={label}
              label={label}
              color="toastAction"
              onPress={toast.isGone ? undefined : () => answer(run)}
            />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gone: { pointerEvents: "box-only" },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  wholeLine: { flexBasis: "100%" },
  message: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
  },
  texts: { flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, marginLeft: "auto" },
});
