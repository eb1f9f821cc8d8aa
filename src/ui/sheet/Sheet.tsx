import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ButtonProps } from "../Button";
import { useIsTextLarge } from "../LargeText";
import { Text } from "../Text";
import { useColors } from "../theme";
import { SheetErrors } from "../toast/ToastStack";
import { radius, space } from "../tokens";

import { SheetBody } from "./SheetBody";
import { SheetFrame } from "./SheetFrame";
import { SheetHeader } from "./SheetHeader";
import { useCloseSheet } from "./sheets";
import { SheetTitle } from "./SheetTitle";
import { usePullToClose } from "./usePullToClose";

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
  const close = useCloseSheet();
  const cancel = isBusy ? undefined : close;
  const { drag, pulled } = usePullToClose(cancel);
  const heading = <SheetTitle title={title} subtitle={subtitle} />;

  function cancelIfUntouched() {
    if (!hasChanges?.()) cancel?.();
  }

  return (
    <SheetFrame
      title={title}
      tall={tall}
      pulled={pulled}
      onCancel={cancel}
      onBackdrop={cancelIfUntouched}
    >
      {!tall && <SheetErrors />}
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
        {tall && <SheetErrors />}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    borderTopWidth: 1,
  },
  reason: {
    flexShrink: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
  },
});
