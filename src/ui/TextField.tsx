import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { ErrorText } from "./ErrorText";
import { Section } from "./Section";
import { MAX_TEXT_SCALE } from "./Text";
import { useColors } from "./theme";
import { radius, size, space, typography } from "./tokens";

type Props = Omit<TextInputProps, "style"> & { label: string; error?: string | null };

export function TextField({ label, error, ...rest }: Props) {
  const colors = useColors();
  const borderColor = error ? colors.danger : colors.outline;

  return (
    <Section title={label}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        cursorColor={colors.accent}
        style={[styles.input, { backgroundColor: colors.card, color: colors.text, borderColor }]}
        {...rest}
      />
      {error && <ErrorText message={error} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    textAlignVertical: "top",
  },
});
