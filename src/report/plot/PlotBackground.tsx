import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useZoom } from "../../ui/FixedScale";
import { useColors } from "../../ui/theme";

import { LOOKS, type Plot, RULES } from "./plot";

/** The bands and the rules. gifted-charts cannot shade bins. */
export const PlotBackground = memo(function PlotBackground({ bands }: Pick<Plot, "bands">) {
  const colors = useColors();
  const zoom = useZoom();

  return (
    <>
      {bands.map((band) => (
        <View
          key={band.left}
          testID="night-band"
          style={[
            styles.band,
            {
              left: `${band.left * 100}%`,
              width: `${band.width * 100}%`,
              backgroundColor: colors[LOOKS[band.look].fill],
            },
          ]}
        />
      ))}
      {RULES.map((share) => (
        <View
          key={share}
          style={[
            styles.rule,
            share > 0 && styles.faint,
            { top: `${(1 - share) * 100}%`, height: zoom, backgroundColor: colors.outline },
          ]}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  band: { position: "absolute", top: 0, bottom: 0 },
  rule: { position: "absolute", left: 0, right: 0 },
  faint: { opacity: 0.3 },
});
