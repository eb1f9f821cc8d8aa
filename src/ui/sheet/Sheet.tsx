import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, type ButtonProps } from "../Button";
import { useIsTextLarge } from "../LargeText";
import { useColors } from "../theme";
import { ToastStack } from "../toast/ToastStack";
import { radius, space } from "../tokens";
import { useSteadyPress } from "../useSteadyPress";

import { SheetBody } from "./SheetBody";
import { SheetHeader } from "./SheetHeader";
import { useSheet } from "./sheets";
import { SheetTitle } from "./SheetTitle";
import { useAndroidBack } from "./useAndroidBack";
import { useSheetMotion } from "./useSheetMotion";

type Props = {
  title: string;
  /** The header's main button. */
  confirm: ButtonProps;
  /** A second way to finish, fixed under the body. */
  alternative?: ButtonProps | null;
  /** Takes the whole height, so that nothing moves under a finger when the content changes. */
  tall?: boolean;
  /** Work is under way that cannot be cancelled. */
  isBusy?: boolean;
  children: ReactNode;
};

/** The one bottom sheet. A drag down, the backdrop and Android's back button all mean Cancel. */
export function Sheet({ title, confirm, alternative, tall, isBusy, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const { isOpen, isOnTop, close, whileOpen } = useSheet();
  const cancel = isBusy ? undefined : close;
  const { drag, panelStyle, scrimStyle } = useSheetMotion(isOpen, cancel);

  const pressBackdrop = useSteadyPress(cancel);
  useAndroidBack(isOnTop, () => cancel?.());

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable
          testID="backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={pressBackdrop}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + space.sm }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancel}
          style={[
            styles.panel,
            tall && styles.fill,
            { backgroundColor: colors.page, borderColor: colors.track },
            panelStyle,
          ]}
        >
          <SheetHeader
            title={isTextLarge ? null : title}
            confirm={{ ...confirm, onPress: whileOpen(confirm.onPress) }}
            drag={drag}
            onCancel={cancel}
          />
          <View style={styles.body}>
            <SheetBody bottomInset={alternative ? 0 : insets.bottom}>
              {isTextLarge && <SheetTitle title={title} />}
              {children}
            </SheetBody>
            {/* An Undo here would lie over the sheet's first controls, and be hit by mistake. */}
            {isOnTop && <ToastStack errorsOnly style={styles.toasts} />}
          </View>
          {alternative && (
            <Button
              {...alternative}
              onPress={whileOpen(alternative.onPress)}
              style={[styles.alternative, { marginBottom: space.sm + insets.bottom }]}
            />
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderTopWidth: 1,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  toasts: { top: 0 },
  alternative: { marginHorizontal: space.lg, marginTop: space.sm },
});
