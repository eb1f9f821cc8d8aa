import { StyleSheet, View } from "react-native";

import { type FigureGroup, valueWithUnit } from "../../report/figures";
import { Text } from "../../ui/Text";
import { palettes } from "../../ui/tokens";
import type { DayTable } from "../summaryText";

/** Date, daytime, night, voided, intake, leaks. */
const COLUMN_SHARES = [48, 52, 37, 95, 93, 35];

export function Rule({ zoom }: { zoom: number }) {
  return <View style={[styles.rule, { height: zoom }]} />;
}

export function FigureRow({ group }: { group: FigureGroup }) {
  return (
    <View>
      <View style={styles.row}>
        {group.figures.map((figure) => (
          <View key={figure.title} style={styles.figure}>
            <Text variant="pageLabel">{figure.title}</Text>
            <Text variant="pageFigure">{valueWithUnit(figure)}</Text>
            {figure.note && <Text variant="pageBody">{figure.note}</Text>}
          </View>
        ))}
      </View>
      {group.notes?.map((note) => (
        <Text key={note} variant="pageBody">
          {note}
        </Text>
      ))}
    </View>
  );
}

export function DayRows({ table, zoom }: { table: DayTable; zoom: number }) {
  return (
    <View>
      {[table.header, ...table.rows].map((cells, row) => (
        <View
          key={row}
          testID="day-row"
          style={[styles.row, styles.ruled, { borderBottomWidth: zoom }]}
        >
          {cells.map((cell, column) => (
            <Text
              key={column}
              variant={row === 0 ? "pageLabel" : "pageBody"}
              style={{ flex: COLUMN_SHARES[column] }}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
      <Text variant="pageBody" color="textSoft">
        {table.key}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { backgroundColor: palettes.paper.outline },
  row: { flexDirection: "row" },
  ruled: { borderColor: palettes.paper.track },
  figure: { flex: 1 },
});
