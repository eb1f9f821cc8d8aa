import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { fromMl } from "../diary/units";
import { t } from "../i18n/t";
import { unitName } from "../i18n/volumes";
import { announce } from "../ui/announce";
import { ErrorText } from "../ui/ErrorText";
import { BLANK_LINE, Text } from "../ui/Text";
import { space } from "../ui/tokens";

import { type Amount, brokenLimit } from "./amount";
import type { AmountStore } from "./useAmount";

export function AmountDisplay({ store }: { store: AmountStore }) {
  const shown = useStore(store);
  const { text, unit, limitsMl } = shown;
  const broken = brokenLimit(shown);

  // A screen reader's focus is on the key, so it would not notice the display change.
  useEffect(
    () => store.subscribe((changed) => announce(describe(changed), { interrupt: true })),
    [store],
  );

  return (
    <View>
      <View accessible role="status" aria-label={describe(shown)} style={styles.line}>
        <Text variant="display" color={broken ? "danger" : "text"} maxFontSizeMultiplier={1.4}>
          {text || t("app.noValue")}
        </Text>
        <Text variant="strong" color="textSoft">
          {unitName(unit)}
        </Text>
      </View>
      {/* The message has a line of its own even when absent, so the keys never shift. */}
      {broken ? (
        <ErrorText
          message={t(`amount.limits.${broken}`, {
            volume: withUnit(fromMl(limitsMl[broken], unit), shown),
          })}
        />
      ) : (
        <Text aria-hidden variant="label">
          {BLANK_LINE}
        </Text>
      )}
    </View>
  );
}

function describe(amount: Amount): string {
  return amount.text
    ? t("amount.value", { volume: withUnit(amount.text, amount) })
    : t("amount.blank");
}

/** Without a thousands separator, as the keypad types it. */
function withUnit(number: number | string, { unit }: Amount): string {
  return t("units.volume", { amount: number, unit: unitName(unit) });
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: space.xs,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
});
