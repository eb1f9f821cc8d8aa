import { StyleSheet, View, type ViewProps } from "react-native";

import { useCardSurface } from "./theme";
import { radius, space } from "./tokens";

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, useCardSurface(), style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, padding: space.lg, gap: space.sm },
});
