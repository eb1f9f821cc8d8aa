import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useLocale } from "../../i18n/LocaleProvider";
import { useZoom } from "../../ui/FixedScale";
import { Text } from "../../ui/Text";
import { useColors } from "../../ui/theme";
import { space } from "../../ui/tokens";

import { type Axis, type Plot, RULES } from "./plot";

type ValueAxisProps = { axis: Axis; width: number; height: number; side: "left" | "right" };

export function ValueAxis({ axis, width, height, side }: ValueAxisProps) {
  const { formatNumber } = useLocale();
  const padding = space.xs * useZoom();
  const towardsPlot =
    side === "left"
      ? ({ alignItems: "flex-end", paddingRight: padding } as const)
      : { paddingLeft: padding };
  // Each label is centred in a space as tall as the gap between rules, which puts it on its rule.
  const gap = height / (RULES.length - 1);

  return (
    <View
      style={[
        styles.values,
        { width, height: height + gap, marginVertical: -gap / 2 },
        towardsPlot,
      ]}
    >
      {RULES.map((share) => (
        <Text key={share} variant="axis" color={axis.color}>
          {formatNumber(axis.max * share)}
        </Text>
      ))}
    </View>
  );
}

export const FootAxis = memo(function FootAxis({ labels }: Pick<Plot, "labels">) {
  const zoom = useZoom();
  const mark = { borderLeftWidth: zoom, borderColor: useColors().outline, paddingLeft: 2 * zoom };

  return (
    <View style={styles.foot}>
      {labels.map(({ left, text }, index) => (
        <View
          key={left}
          style={[mark, { width: `${((labels[index + 1]?.left ?? 1) - left) * 100}%` }]}
        >
          <Text variant="axis" color="textSoft">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  values: { justifyContent: "space-around" },
  foot: { flexDirection: "row" },
});
