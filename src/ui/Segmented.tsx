import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { useColors } from "./theme";
import { radius, space } from "./tokens";
import { Touchable } from "./Touchable";

type Option<Value> = {
  value: Value;
  text: string;
  /** For a screen reader, where the text alone says too little. */
  label?: string;
};

export type ChoiceProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
};

export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  const colors = useColors();

  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {props.options.map(({ value, text, label }) => {
        const isChosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label ?? text}
            aria-checked={isChosen}
            onPress={() => props.onSelect(value)}
            style={[styles.segment, isChosen && { backgroundColor: colors.text }]}
          >
            <Text variant="label" color={isChosen ? "page" : "textSoft"}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 2, borderRadius: radius.lg + 2 },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
  },
});
