import { StyleSheet, View } from "react-native";

import { useLocale } from "../../i18n/LocaleProvider";
import { valueWithUnit } from "../../report/figures";
import { PlotView } from "../../report/plot/PlotView";
import type { Size } from "../../services/services";
import { useZoom } from "../../ui/FixedScale";
import { Text } from "../../ui/Text";
import { palettes, space } from "../../ui/tokens";
import type { SummarySection } from "../summary/summary";

import { DayTableView } from "./DayTableView";

export function SectionView({ section, plotSize }: { section: SummarySection; plotSize: Size }) {
  const locale = useLocale();
  const { title, aside, isLeading, figureRows, table, plot, notes } = section;
  const zoom = useZoom();

  return (
    <View style={{ gap: 2 * zoom }}>
      <View style={[styles.heading, { borderBottomWidth: zoom, columnGap: space.sm * zoom }]}>
        <Text variant="pageHeading">{title}</Text>
        {aside && <Text variant="pageBody">{aside}</Text>}
      </View>
      {figureRows?.map((figures, row) => (
        <View key={row} style={styles.row}>
          {figures.map((figure, column) => (
            <View
              key={column}
              style={[column < 2 ? styles.third : styles.rest, { paddingRight: space.xs * zoom }]}
            >
              <Text variant="pageLabel">{figure.title}</Text>
              <Text variant={isLeading ? "pageFigure" : "pageHeading"}>
                {valueWithUnit(locale, figure)}
              </Text>
              {figure.note && (
                <Text variant="pageBody" color="textSoft">
                  {figure.note}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
      {table && <DayTableView table={table} />}
      {plot && <PlotView plot={plot} {...plotSize} textScale={1} />}
      {notes?.map((note) => (
        <Text key={note} variant="pageBody" color="textSoft">
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    borderColor: palettes.paper.text,
  },
  row: { flexDirection: "row" },
  // The first two figures of every row line up, whether one follows them or two.
  third: { width: "32%" },
  rest: { flexGrow: 1, flexShrink: 1 },
});
