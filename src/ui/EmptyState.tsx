import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { IconTile } from "./Icon";
import { Text } from "./Text";
import { space } from "./tokens";

type Props = { icon?: LucideIcon; message: string; children?: ReactNode };

export function EmptyState({ icon, message, children }: Props) {
  return (
    <Card style={styles.card}>
      {icon && <IconTile glyph={icon} hue="accent" />}
      <Text color="textSoft" centered>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.md },
});
