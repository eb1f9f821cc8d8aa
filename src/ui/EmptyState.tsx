import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { IconTile } from "./Icon";
import { Text } from "./Text";
import { space } from "./tokens";

export function EmptyState({ icon, message }: { icon: LucideIcon; message: string }) {
  return (
    <Card style={styles.card}>
      <IconTile glyph={icon} hue="accent" />
      <Text color="textSoft" centered>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.md, padding: space.xl },
});
