import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useAnnouncement } from "./announce";
import { Text } from "./Text";
import { useColors } from "./theme";
import { space } from "./tokens";

export function Progress({ message }: { message: string }) {
  const colors = useColors();
  useAnnouncement(message);

  return (
    <View accessible role="progressbar" aria-label={message} style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSoft">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: space.md, padding: space.md },
});
