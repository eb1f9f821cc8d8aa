import { StyleSheet, View } from "react-native";

import type { Locale } from "../../i18n/locale";
import { useLocale } from "../../i18n/LocaleProvider";
import { useZoom } from "../../ui/FixedScale";
import { Text } from "../../ui/Text";
import { space, typography } from "../../ui/tokens";

import { FootAxis, ValueAxis } from "./Axes";
import { Legend } from "./Legend";
import { type Axis, type Plot, RULES } from "./plot";
import { PlotBackground } from "./PlotBackground";
import { PlotBars } from "./PlotBars";

/** A digit's width as a share of its font size, with a little to spare. */
const DIGIT_WIDTH = 0.62;

type Props = {
  plot: Plot;
  /** With the axes. */
  width: number;
  /** Of the bars' area alone. */
  height: number;
  /** The most that the phone may enlarge the labels by. */
  textScale: number;
};

/** Measures nothing, so that all of it is there from its first render and can be captured. */
export function PlotView({ plot, width, height, textScale }: Props) {
  const locale = useLocale();
  const zoom = useZoom();
  const { leftAxis, rightAxis } = plot;
  const widthOf = (axis: Axis | null) => (axis ? axisWidth(locale, axis, textScale) * zoom : 0);
  const area = {
    width: width * zoom - widthOf(leftAxis) - widthOf(rightAxis),
    height: height * zoom,
  };

  return (
    <View aria-hidden>
      <View style={[styles.names, { marginBottom: space.sm * zoom * textScale }]}>
        {[leftAxis, rightAxis].map(
          (axis, side) =>
            axis && (
              <Text key={side} variant="axis" color={axis.color}>
                {axis.name}
              </Text>
            ),
        )}
      </View>
      <View style={styles.row}>
        <ValueAxis axis={leftAxis} width={widthOf(leftAxis)} height={area.height} side="left" />
        <View style={{ width: area.width }}>
          <View style={area}>
            <PlotBackground bands={plot.bands} />
            <PlotBars bars={plot.bars} {...area} />
          </View>
          <FootAxis labels={plot.labels} />
        </View>
        {rightAxis && (
          <ValueAxis
            axis={rightAxis}
            width={widthOf(rightAxis)}
            height={area.height}
            side="right"
          />
        )}
      </View>
      <Legend legend={plot.legend} />
    </View>
  );
}

function axisWidth({ formatNumber }: Locale, { max }: Axis, textScale: number): number {
  const digits = Math.max(...RULES.map((share) => formatNumber(max * share).length));
  return Math.ceil(digits * DIGIT_WIDTH * typography.axis.fontSize * textScale) + space.xs;
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", justifyContent: "space-between" },
  row: { flexDirection: "row" },
});
