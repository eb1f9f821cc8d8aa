import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { ErrorText } from "./ErrorText";
import { MAX_TEXT_SCALE, Text } from "./Text";
import { useColors } from "./theme";
import { radius, size, space, typography } from "./tokens";

type Props = Omit<TextInputProps, "style"> & { label: string; error?: string | null };

export function TextField({ label, error, ...rest }: Props) {
  const colors = useColors();
  const borderColor = error ? colors.danger : colors.outline;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSoft" style={styles.label}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        cursorColor={colors.accent}
        // iOS colours its cursor by this. Android would paint it solid behind selected text.
        selectionColor={Platform.OS === "ios" ? colors.accent : undefined}
        style={[styles.input, { backgroundColor: colors.card, color: colors.text, borderColor }]}
        {...rest}
      />
      {error && <ErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  label: { paddingHorizontal: space.xs },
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
