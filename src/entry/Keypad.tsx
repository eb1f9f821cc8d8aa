import Delete from "lucide-react-native/icons/delete";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLocale } from "../i18n/LocaleProvider";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { useCardSurface } from "../ui/theme";
import { radius, size, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

import { backspace, clear, typeKey } from "./amount";
import type { AmountStore } from "./useAmount";

const DIGIT_ROWS = ["123", "456", "789"];

export function Keypad({ store }: { store: AmountStore }) {
  const { t, formatDigits } = useLocale();
  const hasDecimalPoint = store.getState().unit === "floz";
  const onEdit = store.setState;
  const typingKey = (key: string, label = key) => (
    <Key key={key} label={label} onPress={() => onEdit((amount) => typeKey(amount, key))}>
      <Text variant="key">{formatDigits(key)}</Text>
    </Key>
  );

  return (
    <>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map((digit) => typingKey(digit))}
        </View>
      ))}
      <View style={styles.row}>
        <Key label={t("amount.clear")} onPress={() => onEdit(clear)}>
          <Text variant="key">{t("amount.clearKey")}</Text>
        </Key>
        {typingKey("0")}
        {hasDecimalPoint && typingKey(".", t("amount.point"))}
        <Key label={t("amount.backspace")} onPress={() => onEdit(backspace)}>
          <Icon glyph={Delete} size={26} />
        </Key>
      </View>
    </>
  );
}

function Key(props: { label: string; onPress: () => void; children: ReactNode }) {
  return <Touchable isKey style={[styles.key, useCardSurface()]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  key: {
    flex: 1,
    minHeight: size.key,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
  },
});
