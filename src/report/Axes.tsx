import { StyleSheet, View } from "react-native";

import { formatHour } from "../i18n/dates";
import { formatNumber } from "../i18n/numbers";
import { t } from "../i18n/t";
import { usePresent } from "../services/Present";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { type ColorName, space } from "../ui/tokens";

import { TICKS } from "./scale";

const LABELLED_HOURS = [0, 6, 12, 18];

type ValueAxisProps = {
  max: number;
  height: number;
  color: ColorName;
  align: "flex-start" | "flex-end";
};

export function ValueAxis({ max, height, color, align }: ValueAxisProps) {
  // Each label is centred in a box as tall as the gap between rules, which puts it on its rule.
  const gap = height / (TICKS.length - 1);

  return (
    <View style={{ marginVertical: -gap / 2, alignItems: align }}>
      {TICKS.map((tick) => (
        <View key={tick} style={[styles.tick, { height: gap }]}>
          <Text variant="axis" color={color}>
            {formatNumber(max * tick)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Each label stands to the right of a mark at the start of its hour. */
export function HourAxis({ zoom }: { zoom: number }) {
  const colors = useColors();
  const { clockStyle } = usePresent();
  const mark = { borderLeftWidth: zoom, borderColor: colors.outline, paddingLeft: 2 * zoom };
  const swatch = {
    width: space.md * zoom,
    height: space.md * zoom,
    backgroundColor: colors.duskTint,
  };

  return (
    <>
      <View style={styles.hours}>
        {LABELLED_HOURS.map((hour) => (
          <View key={hour} style={[styles.hour, mark]}>
            <Text variant="axis" color="textSoft">
              {formatHour(hour, clockStyle)}
            </Text>
          </View>
        ))}
      </View>
      <View style={[styles.caption, { columnGap: space.lg * zoom }]}>
        <Text variant="axis" color="textSoft">
          {t("chart.hourAxis")}
        </Text>
        <View style={[styles.caption, { gap: space.xs * zoom }]}>
          <View style={swatch} />
          <Text variant="axis" color="dusk">
            {t("chart.night")}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tick: { justifyContent: "center" },
  hours: { flexDirection: "row" },
  hour: { flex: 1 },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
  },
});
