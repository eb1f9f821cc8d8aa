import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ButtonProps } from "../Button";
import { useIsTextLarge } from "../LargeText";
import { Text } from "../Text";
import { useColors } from "../theme";
import { SheetErrors } from "../toast/ToastStack";
import { radius, space } from "../tokens";
import { useSteadyPress } from "../useSteadyPress";

import { SheetBody } from "./SheetBody";
import { SheetHeader } from "./SheetHeader";
import { useCloseSheet, useSheet } from "./sheets";
import { SheetTitle } from "./SheetTitle";
import { useAndroidBack } from "./useAndroidBack";
import { useSheetMotion } from "./useSheetMotion";

type Props = {
  title: string;
  subtitle?: string;
  /** The header's main button. */
  confirm?: ButtonProps;
  /** Why that button is disabled. It is repeated at the foot when text is large. */
  blockedBecause?: string | null;
  /** Whether the user has filled in something that a stray touch on the backdrop must not discard. */
  hasChanges?: () => boolean;
  /** Takes the whole height, so that nothing moves under a finger when the content changes. */
  tall?: boolean;
  /** Scrolls to the end, where a warning has appeared. */
  showsEnd?: boolean;
  /** Work is under way that cannot be cancelled. */
  isBusy?: boolean;
  children: ReactNode;
};

/** The one bottom sheet. A drag down and Android's back button both mean Cancel. */
export function Sheet(props: Props) {
  const { title, subtitle, confirm, blockedBecause, hasChanges, tall, showsEnd, isBusy } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const { isOpen, isOnTop } = useSheet();
  const close = useCloseSheet();
  const cancel = isBusy ? undefined : close;
  const { drag, onLayout, panelStyle, scrimStyle } = useSheetMotion(isOpen, cancel);

  const heading = <SheetTitle title={title} subtitle={subtitle} />;
  const errors = <SheetErrors isShown={isOnTop} />;

  const backdrop = useSteadyPress({
    onPress() {
      if (!hasChanges?.()) cancel?.();
    },
  });
  useAndroidBack(isOnTop, () => cancel?.());

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable testID="backdrop" aria-hidden tabIndex={-1} {...backdrop} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + space.xs }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancel}
          onLayout={onLayout}
          style={[tall ? styles.fill : styles.shrink, !isOpen && styles.leaving, panelStyle]}
        >
          {!tall && errors}
          <View
            style={[
              styles.panel,
              {
                backgroundColor: colors.page,
                borderColor: colors.track,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <SheetHeader confirm={confirm} drag={drag} onCancel={cancel}>
              {!isTextLarge && heading}
            </SheetHeader>
            <SheetBody showsEnd={showsEnd}>
              {isTextLarge && heading}
              {props.children}
            </SheetBody>
            {isTextLarge && blockedBecause && (
              <Text
                aria-hidden
                testID="blocked-because"
                variant="small"
                color="danger"
                centered
                style={[styles.reason, { borderColor: colors.track }]}
              >
                {blockedBecause}
              </Text>
            )}
            {tall && errors}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  shrink: { flexShrink: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderTopWidth: 1,
  },
  leaving: { pointerEvents: "box-only" },
  reason: {
    flexShrink: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
  },
});
