import { useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { VolumeUnit } from "../diary/units";
import { t } from "../i18n/t";
import { unitName } from "../i18n/volumes";
import { FixedScale } from "../ui/FixedScale";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";

import { HourAxis, ValueAxis } from "./Axes";
import { PlotBackground } from "./PlotBackground";
import { PlotSeries } from "./PlotSeries";
import type { RangeReport } from "./readRange";
import { chartScale } from "./scale";

const PLOT_HEIGHT = 140;

type Props = {
  report: RangeReport;
  unit: VolumeUnit;
  showsIntake: boolean;
  plotHeight?: number;
  /** Called once the plot knows its width and has been rendered. */
  onDrawn?: () => void;
};

/** All 24 hours at whatever width there is. The axes take what their text needs. */
export function HourlyChart({
  report,
  unit,
  showsIntake,
  plotHeight = PLOT_HEIGHT,
  onDrawn,
}: Props) {
  const zoom = useContext(FixedScale) ?? 1;
  const [width, setWidth] = useState(0);
  const height = plotHeight * zoom;
  const scale = chartScale(report.stats.hourBins, unit);

  useEffect(() => {
    if (width > 0) onDrawn?.();
  }, [width, onDrawn]);

  return (
    <View aria-hidden style={{ gap: space.md * zoom }}>
      <View style={styles.axisNames}>
        <Text variant="axis" color="accent">
          {t("chart.voidsAxis")}
        </Text>
        <Text variant="axis" color="sage">
          {showsIntake && unitName(unit)}
        </Text>
      </View>
      <View style={[styles.row, { gap: space.xs * zoom }]}>
        <ValueAxis max={scale.voidsMax} height={height} color="accent" align="flex-end" />
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={{ height }}>
            <PlotBackground night={report.night} zoom={zoom} />
            {width > 0 && (
              <PlotSeries
                scale={scale}
                width={width}
                height={height}
                zoom={zoom}
                showsIntake={showsIntake}
              />
            )}
          </View>
          <HourAxis zoom={zoom} />
        </View>
        {showsIntake && (
          <ValueAxis max={scale.intakeMax} height={height} color="sage" align="flex-start" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axisNames: { flexDirection: "row", justifyContent: "space-between" },
  row: { flexDirection: "row" },
  plot: { flex: 1 },
});
