import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SheetId, useSheets, useTopSheetId } from "./sheets";

/**
 * Draws sheets over the app, in the root view: a native modal would cover the error toasts.
 * Screen readers find only what is on top.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const layers = useSheets((state) => state.layers);
  const topId = useTopSheetId();

  return (
    <View style={styles.host}>
      {/* Kept as a native view, or hiding it would move every screen to a new parent. */}
      <View collapsable={false} aria-hidden={topId !== undefined} style={styles.host}>
        {children}
      </View>
      {layers.map(({ id, content }) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== topId}
          style={StyleSheet.absoluteFill}
        >
          <SheetId value={id}>{content}</SheetId>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: "hidden" },
});
