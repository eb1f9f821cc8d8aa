import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "./theme";

/** The ground of a screen. */
export function Page({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.page, { backgroundColor: colors.page }]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
