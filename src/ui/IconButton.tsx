import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import type { ColorName } from "./tokens";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  isKey?: boolean;
  onPress: (() => void) | undefined;
};

export const IconButton = memo(function IconButton({ icon, color, ...rest }: Props) {
  return (
    <Touchable style={styles.button} {...rest}>
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
