import { StyleSheet } from "react-native";

import { Text } from "./Text";
import { type ColorName, space } from "./tokens";
import { Touchable } from "./Touchable";

type Props = { label: string; color: ColorName; onPress: (() => void) | undefined };

export function TextButton({ label, color, ...rest }: Props) {
  return (
    <Touchable label={label} style={styles.button} {...rest}>
      <Text variant="strong" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", paddingHorizontal: space.sm },
});
