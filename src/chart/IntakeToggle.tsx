import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

import type { Switch } from "./useSwitch";

type Props = Switch & { unit: VolumeUnit };

export const IntakeToggle = memo(function IntakeToggle({ unit, isOn, toggle }: Props) {
  const { t, unitName } = useLocale();
  const colors = useColors();
  const label = t("chart.intake", { unit: unitName(unit) });
  const ink = isOn ? "sage" : "textSoft";

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={toggle}
      style={styles.toggle}
    >
      <View style={[styles.pill, { backgroundColor: isOn ? colors.sageTint : colors.track }]}>
        <Icon glyph={isOn ? Check : Plus} color={ink} size={14} />
        <Text variant="small" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  toggle: { justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
  },
});
