import { StyleSheet } from "react-native";

import type { PresetKind } from "../diary/presets";
import { t } from "../i18n/t";
import { formatAmount, formatWithUnit } from "../i18n/volumes";
import { usePresets } from "../store/usePreferences";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

import { addPreset } from "./amount";
import { AmountDisplay } from "./AmountDisplay";
import { KIND_HUES } from "./appearance";
import { Keypad } from "./Keypad";
import type { AmountStore } from "./useAmount";

type Props = { store: AmountStore; presetKind?: PresetKind };

/** The display line, the preset chips of a kind, and the keypad. */
export function AmountInput({ store, presetKind }: Props) {
  return (
    <>
      <AmountDisplay store={store} />
      {presetKind && <PresetChips store={store} presetKind={presetKind} />}
      <Keypad hasDecimalPoint={store.getState().unit === "floz"} onEdit={store.setState} />
    </>
  );
}

function PresetChips({ store, presetKind }: Required<Props>) {
  const colors = useColors();
  const presets = usePresets(presetKind);
  const { unit } = store.getState();
  const hue = KIND_HUES[presetKind];

  return (
    <Wrap>
      {presets.map(({ id, valueMl }) => (
        <Touchable
          key={id}
          label={t("amount.add", { volume: formatWithUnit(valueMl, unit) })}
          onPress={() => store.setState((shown) => addPreset(shown, valueMl))}
          style={[styles.chip, { backgroundColor: colors[`${hue}Tint`] }]}
        >
          <Text variant="strong" color={hue}>
            {t("amount.chip", { amount: formatAmount(valueMl, unit) })}
          </Text>
        </Touchable>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
