import { StyleSheet } from "react-native";

import type { PresetKind } from "../diary/presets";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresets } from "../store/usePreferences";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

import { addPreset } from "./amount";
import { KIND_HUES } from "./appearance";
import type { AmountStore } from "./useAmount";

/** Each adds its amount to the sum. Even six share one line, so that the keypad stays in view. */
export function PresetChips({ store, kind }: { store: AmountStore; kind: PresetKind }) {
  const { t, formatAmount, formatWithUnit } = useLocale();
  const colors = useColors();
  const presets = usePresets(kind);
  const { unit } = store.getState();
  const hue = KIND_HUES[kind];
  const isCrowded = presets.length > 4;

  return (
    <Wrap style={isCrowded && styles.crowded}>
      {presets.map(({ id, valueMl }) => (
        <Touchable
          key={id}
          isKey
          label={t("amount.add", { volume: formatWithUnit(valueMl, unit) })}
          onPress={() => store.setState((shown) => addPreset(shown, valueMl))}
          style={[styles.chip, { backgroundColor: colors[`${hue}Tint`] }]}
        >
          <Text variant={isCrowded ? "label" : "strong"} color={hue}>
            {t("amount.chip", { amount: formatAmount(valueMl, unit) })}
          </Text>
        </Touchable>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  crowded: { gap: space.xs },
  chip: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: radius.pill,
  },
});
