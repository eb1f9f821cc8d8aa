import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAnnouncement } from "./announce";
import { Text } from "./Text";
import { useColors } from "./theme";
import { radius, space } from "./tokens";

type Props = {
  message: string;
  /** The share of the work that is done, where that is known. */
  done?: number;
};

export function Progress({ message, done }: Props) {
  const colors = useColors();
  const percent = done === undefined ? undefined : Math.round(done * 100);
  useAnnouncement(message);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.box}
    >
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="textSoft">{message}</Text>
      </View>
      {percent !== undefined && (
        <View style={[styles.bar, { backgroundColor: colors.track }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.md },
  row: { flexDirection: "row", justifyContent: "center", gap: space.md },
  bar: { height: space.sm, borderRadius: radius.pill },
});
