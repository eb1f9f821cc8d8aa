import { StyleSheet } from "react-native";

import type { ChoiceProps } from "./Segmented";
import { Text } from "./Text";
import { useColors } from "./theme";
import { radius, space } from "./tokens";
import { Touchable } from "./Touchable";
import { Wrap } from "./Wrap";

/** One choice among several whose names are too long to share a line. */
export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onSelect,
  inColumns,
}: ChoiceProps<Value> & { inColumns?: boolean }) {
  const colors = useColors();

  return (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label ?? option.text}
            aria-checked={isChosen}
            onPress={() => onSelect(option.value)}
            style={[
              styles.choice,
              inColumns && styles.half,
              { backgroundColor: isChosen ? colors.text : colors.track },
            ]}
          >
            <Text variant="label" color={isChosen ? "page" : "textSoft"} centered>
              {option.text}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  half: { minWidth: "48%" },
  choice: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
});
