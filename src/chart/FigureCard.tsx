import { StyleSheet, View } from "react-native";

import { type FigureGroup, valueWithUnit } from "../report/figures";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

export function FigureCard({ group: { figures, notes } }: { group: FigureGroup }) {
  return (
    <Card style={styles.card}>
      <Wrap style={styles.figures}>
        {figures.map((figure) => (
          <View
            key={figure.title}
            accessible
            role="group"
            aria-label={[figure.title, valueWithUnit(figure), figure.note]
              .filter(Boolean)
              .join(", ")}
            style={[styles.figure, figures.length === 2 && styles.half]}
          >
            <Text variant="eyebrow" color="textSoft">
              {figure.title}
            </Text>
            <Text variant="figure">
              {figure.value}
              {figure.unit && <Text variant="detail">{` ${figure.unit}`}</Text>}
            </Text>
            {figure.note && (
              <Text variant="detail" color="textSoft">
                {figure.note}
              </Text>
            )}
          </View>
        ))}
      </Wrap>
      {notes?.map((note) => (
        <Text key={note} variant="detail" color="textSoft">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  figures: { gap: space.md },
  figure: { flexGrow: 1, maxWidth: "100%" },
  half: { minWidth: "47%" },
});
