import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useZoom } from "../../ui/FixedScale";
import { Text } from "../../ui/Text";
import { useColors } from "../../ui/theme";
import { space } from "../../ui/tokens";

import { LOOKS, type Plot } from "./plot";

const SWATCH = 10;

export const Legend = memo(function Legend({ legend }: Pick<Plot, "legend">) {
  const colors = useColors();
  const zoom = useZoom();

  return (
    <View style={[styles.legend, { columnGap: space.md * zoom }]}>
      {legend.map(({ look, text }) => {
        const { fill, outline } = LOOKS[look];
        const swatch = {
          width: SWATCH * zoom,
          height: SWATCH * zoom,
          borderRadius: 2 * zoom,
          borderWidth: zoom,
          borderColor: colors[outline ?? fill],
          backgroundColor: colors[fill],
        };
        return (
          <View key={look} style={[styles.item, { gap: space.xs * zoom }]}>
            <View style={swatch} />
            <Text variant="axis" color="textSoft">
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  item: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
});
