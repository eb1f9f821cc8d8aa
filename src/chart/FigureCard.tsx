import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useLocale } from "../i18n/LocaleProvider";
import { type Figure, valueWithUnit } from "../report/figures";
import { Card } from "../ui/Card";
import { Eyebrow } from "../ui/Eyebrow";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

type Props = {
  /** Each row's figures are read side by side. */
  rows: Figure[][];
  notes?: (string | null)[];
};

export function FigureCard({ rows, notes = [] }: Props) {
  return (
    <Card style={styles.card}>
      {rows.map((figures, index) => (
        <Wrap key={index} style={[styles.figures, index > 0 && styles.laterRow]}>
          {figures.map((figure) => (
            <FigureView key={figure.title} {...figure} isHalf={figures.length === 2} />
          ))}
        </Wrap>
      ))}
      {notes.filter(Boolean).map((note, index) => (
        <Text key={index} variant="detail" color="textSoft">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const FigureView = memo(function FigureView({ isHalf, ...figure }: Figure & { isHalf: boolean }) {
  const locale = useLocale();
  return (
    <View
      accessible
      role="group"
      aria-label={[figure.title, valueWithUnit(locale, figure), figure.note]
        .filter(Boolean)
        .join(", ")}
      style={[styles.figure, isHalf && styles.half]}
    >
      <Eyebrow>{figure.title}</Eyebrow>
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
  );
});

const styles = StyleSheet.create({
  card: { gap: 0 },
  figures: { gap: space.md },
  laterRow: { marginTop: space.sm },
  figure: { flexGrow: 1, maxWidth: "100%" },
  half: { flexGrow: 0, minWidth: "47%" },
});
