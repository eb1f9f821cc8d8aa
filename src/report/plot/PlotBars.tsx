import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { useZoom } from "../../ui/FixedScale";
import { useColors } from "../../ui/theme";

import { type Bar, LOOKS } from "./plot";

/** Starts the row. `initialSpacing` would be applied twice by some layout engines, and once by others. */
const LEFT_EDGE: Bar = { look: "voids", left: 0, width: 0.01, height: 0 };

/** Unless it is given a list, gifted-charts makes one in an effect, and so draws every bar twice. */
const NONE_FOCUSED: number[] = [];

type Props = { bars: Bar[]; width: number; height: number };

export function PlotBars({ bars, width, height }: Props) {
  const colors = useColors();
  const zoom = useZoom();
  // gifted-charts lays bars in a row with the first in front. A spacing below 0 steps back.
  const frontToBack = [LEFT_EDGE, ...bars.toReversed()];

  const data = frontToBack.map((bar, index) => {
    const { fill, outline } = LOOKS[bar.look];
    const nextLeft = frontToBack[index + 1]?.left ?? 1;
    return {
      value: bar.height,
      // Or else it mounts an empty text under every bar.
      labelComponent: () => null,
      barWidth: bar.width * width,
      spacing: (nextLeft - bar.left - bar.width) * width,
      frontColor: colors[fill],
      barBorderColor: colors[outline ?? fill],
      barBorderWidth: outline ? zoom : 0,
    };
  });

  return (
    // gifted-charts starts its plot a twentieth of the height down.
    <View style={[styles.bars, { top: -height / 20 }]}>
      <BarChart
        data={data}
        maxValue={1}
        width={width}
        height={height}
        initialSpacing={0}
        spacing={0}
        endSpacing={0}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        focusedBarIndex={NONE_FOCUSED}
        disableScroll
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
