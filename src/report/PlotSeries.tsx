import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { useColors } from "../ui/theme";

import { BAR_SHARE_OF_HOUR, type ChartScale } from "./scale";

type Props = {
  scale: ChartScale;
  width: number;
  height: number;
  zoom: number;
  showsIntake: boolean;
};

/** The void bars, and the dashed intake line on a pale casing that keeps it clear over a bar. */
export function PlotSeries({ scale, width, height, zoom, showsIntake }: Props) {
  const colors = useColors();
  const hourWidth = width / scale.voids.length;
  const barWidth = hourWidth * BAR_SHARE_OF_HOUR;
  const gap = hourWidth - barWidth;
  const intake = scale.intake.map((value) => ({ value }));
  const line = { isSecondary: true, hideDataPoints: true };

  return (
    // gifted-charts starts its plot a twentieth of the height down.
    <View style={[styles.series, { top: -height / 20 }]}>
      <BarChart
        // It does not redraw the line when only the intake axis changes.
        key={`${scale.intakeMax} ${width}`}
        data={scale.voids.map((value) => ({ value }))}
        maxValue={scale.voidsMax}
        width={width}
        height={height}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={gap / 2}
        // Without room at the end, it cuts off the last hour's intake.
        endSpacing={hourWidth}
        frontColor={colors.accent}
        barBorderTopLeftRadius={barWidth / 3}
        barBorderTopRightRadius={barWidth / 3}
        showLine={showsIntake}
        lineData={intake}
        lineConfig={{ ...line, color: colors.card, thickness: 3.5 * zoom }}
        lineData2={intake}
        lineConfig2={{
          ...line,
          color: colors.sage,
          thickness: 1.75 * zoom,
          strokeDashArray: [4 * zoom, 2.5 * zoom],
        }}
        secondaryYAxis={{ maxValue: scale.intakeMax, hideYAxisText: true, yAxisThickness: 0 }}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        disableScroll
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  series: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
