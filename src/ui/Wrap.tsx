import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "./tokens";

type Props = ViewProps & {
  /** Pushes the first child to the left edge and the last to the right. */
  spread?: boolean;
};

/** A row that breaks onto more lines when large text needs the room. */
export function Wrap({ spread, style, ...rest }: Props) {
  return <View style={[styles.row, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  spread: { alignItems: "center", justifyContent: "space-between", rowGap: 0 },
});
