import { StyleSheet, View } from "react-native";

import { DAY_MINUTES } from "../diary/localTime";
import { nightBands, type NightWindow } from "../diary/night";
import { useColors } from "../ui/theme";

import { TICKS } from "./scale";

/** The night bands, exact to the minute, and the rules. gifted-charts cannot shade bins. */
export function PlotBackground({ night, zoom }: { night: NightWindow; zoom: number }) {
  const colors = useColors();

  return (
    <View style={StyleSheet.absoluteFill}>
      {nightBands(night).map(({ startMin, endMin }) => (
        <View
          key={startMin}
          testID="night-band"
          style={[
            styles.band,
            {
              left: percent(startMin / DAY_MINUTES),
              width: percent((endMin - startMin) / DAY_MINUTES),
              backgroundColor: colors.duskTint,
            },
          ]}
        />
      ))}
      {TICKS.map((tick) => (
        <View
          key={tick}
          style={[
            styles.rule,
            tick > 0 && styles.faint,
            { top: percent(1 - tick), height: zoom, backgroundColor: colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

function percent(share: number): `${number}%` {
  return `${share * 100}%`;
}

const styles = StyleSheet.create({
  band: { position: "absolute", top: 0, bottom: 0 },
  rule: { position: "absolute", left: 0, right: 0 },
  faint: { opacity: 0.3 },
});
