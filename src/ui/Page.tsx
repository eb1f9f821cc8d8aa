import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTopSheetId } from "./sheet/sheets";
import { useColors } from "./theme";
import { ToastStack } from "./toast/ToastStack";
import { space } from "./tokens";

type Props = {
  /** How much of the page's foot the toasts must stay clear of. */
  bottomInset?: number;
  children: ReactNode;
};

/** The ground of a screen. Toasts float at its foot, which is above the tab bar if it has one. */
export function Page({ bottomInset = 0, children }: Props) {
  const colors = useColors();
  const isFocused = useIsFocused();
  const isUnderSheet = useTopSheetId() !== undefined;

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      {children}
      {isFocused && !isUnderSheet && <ToastStack bottom={bottomInset + space.sm} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
