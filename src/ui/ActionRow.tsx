import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { type Hue, Icon, IconTile } from "./Icon";
import { Text } from "./Text";
import { space } from "./tokens";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  hint: string;
  icon: LucideIcon;
  hue: Hue;
  /** For a screen reader, where the title alone says too little. */
  label?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A quiet row in a card: what it does, and a line on what follows from it. */
export function ActionRow({ title, hint, icon, hue, label, destructive, ...rest }: Props) {
  return (
    <Touchable label={`${label ?? title}. ${hint}`} style={styles.row} {...rest}>
      <IconTile glyph={icon} hue={hue} />
      <View style={styles.texts}>
        <Text variant="strong" color={destructive ? "danger" : "text"}>
          {title}
        </Text>
        <Text variant="detail" color="textSoft">
          {hint}
        </Text>
      </View>
      <Icon glyph={ChevronRight} color="textSoft" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.xs },
  texts: { flex: 1 },
});
