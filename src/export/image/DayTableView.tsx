import { StyleSheet, View } from "react-native";

import { useZoom } from "../../ui/FixedScale";
import { Text } from "../../ui/Text";
import { palettes } from "../../ui/tokens";
import type { DayTable } from "../summary/dayTable";

/** Laid out a column at a time, so that each is as wide as its longest cell needs. */
export function DayTableView({ table }: { table: DayTable }) {
  const zoom = useZoom();
  const gap = 3 * zoom;

  return (
    <View style={styles.row}>
      {table.map(({ title, isWords, columns }, group) => {
        const cell = isWords
          ? { paddingRight: gap }
          : ({ paddingLeft: gap, textAlign: "right" } as const);
        return (
          <View key={group} style={{ flexGrow: columns.length }}>
            {title && (
              <View style={[styles.ruled, { borderBottomWidth: zoom, marginLeft: 2 * gap }]}>
                <Text variant="pageLabel" centered>
                  {title}
                </Text>
              </View>
            )}
            <View style={styles.row}>
              {columns.map((column, index) => (
                <View key={index} testID="day-column" style={styles.column}>
                  <Text variant="pageLabel" style={cell}>
                    {column.title}
                  </Text>
                  {column.cells.map((text, row) => (
                    <View key={row} style={[styles.ruled, { borderTopWidth: zoom }]}>
                      <Text variant="pageBody" style={cell}>
                        {text}
                      </Text>
                    </View>
                  ))}
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end" },
  column: { flexGrow: 1 },
  ruled: { borderColor: palettes.paper.track },
});
