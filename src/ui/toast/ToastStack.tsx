import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { TextButton } from "../TextButton";
import { useColors } from "../theme";
import { durationMs, radius, size, space } from "../tokens";
import { Wrap } from "../Wrap";

import { answerToast, type Toast, useToasts } from "./toasts";

const RISE = FadeInDown.duration(durationMs.slide);

type Props = { errorsOnly?: boolean; style: StyleProp<ViewStyle> };

/** Floats over its parent, at the `top` or `bottom` that `style` gives. */
export function ToastStack({ errorsOnly, style }: Props) {
  const toasts = useToasts((state) => state.toasts).filter(({ isError }) => isError || !errorsOnly);

  return (
    <View style={[styles.stack, style]}>
      {toasts.map((toast) => (
        <Animated.View key={toast.id} entering={RISE}>
          <ToastBar toast={toast} />
        </Animated.View>
      ))}
    </View>
  );
}

function ToastBar({ toast }: { toast: Toast }) {
  const colors = useColors();

  return (
    <Wrap spread style={[styles.bar, { backgroundColor: colors.toast }]}>
      <View style={styles.message}>
        {toast.isError && <Icon glyph={CircleAlert} color="toastAction" />}
        <Text role={toast.isError ? "alert" : "status"} color="onToast">
          {toast.message}
        </Text>
      </View>
      <View style={styles.actions}>
        {toast.actions?.map(({ label, run }) => (
          <TextButton
            key={label}
            label={label}
            color="toastAction"
            onPress={() => answerToast(toast, run)}
          />
        ))}
      </View>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    pointerEvents: "box-none",
  },
  bar: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.md },
  message: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, marginLeft: "auto" },
});
