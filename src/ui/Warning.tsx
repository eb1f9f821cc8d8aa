import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "./announce";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme";
import { radius, space } from "./tokens";

/** A message that stays on the page, with any way out as its children. */
export function Warning({ message, children }: { message: string; children?: ReactNode }) {
  const colors = useColors();
  useAnnouncement(message);

  return (
    <View style={[styles.box, { backgroundColor: colors.amberTint }]}>
      <View style={styles.row}>
        <Icon glyph={TriangleAlert} color="amber" />
        <Text role="alert">{message}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.lg, gap: space.md, borderRadius: radius.md },
  row: { flexDirection: "row", gap: space.md },
});
