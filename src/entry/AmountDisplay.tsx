import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useLocale } from "../i18n/LocaleProvider";
import { announce } from "../ui/announce";
import { useIsTextLarge } from "../ui/LargeText";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";

import { describeAmount, limitError } from "./amountText";
import type { AmountStore } from "./useAmount";

export function AmountDisplay({ store }: { store: AmountStore }) {
  const locale = useLocale();
  const { t, formatDigits, unitName } = locale;
  const shown = useStore(store);
  const error = limitError(locale, shown);
  // Large text leaves no room beside the amount, and the sheet then gives the error at its foot.
  const hasRoomForError = !useIsTextLarge();

  // A screen reader's focus is on the key, so it would not notice the display change.
  useEffect(
    () =>
      store.subscribe((changed) =>
        announce(limitError(locale, changed) ?? describeAmount(locale, changed), {
          interrupt: true,
        }),
      ),
    [locale, store],
  );

  return (
    <View style={styles.line}>
      <View
        accessible
        role="status"
        aria-label={describeAmount(locale, shown)}
        style={styles.amount}
      >
        <Text variant="display" color={error ? "danger" : "text"} maxFontSizeMultiplier={1.4}>
          {formatDigits(shown.text) || t("app.noValue")}
        </Text>
        <Text variant="strong" color="textSoft">
          {unitName(shown.unit)}
        </Text>
      </View>
      {error && hasRoomForError && (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.md },
  amount: { flexDirection: "row", alignItems: "baseline", gap: space.xs },
});
