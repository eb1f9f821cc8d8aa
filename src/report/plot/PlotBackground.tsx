import { StyleSheet, View } from "react-native";

import { useZoom } from "../../ui/FixedScale";
import { useColors } from "../../ui/theme";

import { type Bar, LOOKS, RULES } from "./plot";

type Props = { bands: Bar[]; width: number; height: number };

/** The bands and the rules. gifted-charts cannot shade bins. */
export function PlotBackground({ bands, width, height }: Props) {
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
            { top: (1 - share) * height, width, height: zoom, backgroundColor: colors.outline },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: "absolute", top: 0, bottom: 0 },
  rule: { position: "absolute" },
  faint: { opacity: 0.3 },
});
