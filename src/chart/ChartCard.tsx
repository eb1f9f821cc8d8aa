import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { VolumeUnit } from "../diary/units";
import { formatNight } from "../i18n/dates";
import { t } from "../i18n/t";
import { unitName } from "../i18n/volumes";
import { HourlyChart } from "../report/HourlyChart";
import type { RangeReport } from "../report/readRange";
import { seriesNames } from "../report/seriesNames";
import { usePresent } from "../services/Present";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

export function ChartCard({ report, unit }: { report: RangeReport; unit: VolumeUnit }) {
  const colors = useColors();
  const { clockStyle } = usePresent();
  const [showsIntake, setShowsIntake] = useState(true);
  const intakeLabel = t("chart.intake", { unit: unitName(unit) });
  const ink = showsIntake ? "sage" : "textSoft";

  return (
    <Card style={styles.card}>
      <Wrap spread style={styles.header}>
        <Text role="heading" variant="eyebrow" color="textSoft">
          {seriesNames(report.range).title}
        </Text>
        <Touchable
          role="switch"
          label={intakeLabel}
          aria-checked={showsIntake}
          onPress={() => setShowsIntake(!showsIntake)}
          style={styles.toggle}
        >
          <View
            style={[styles.pill, { backgroundColor: showsIntake ? colors.sageTint : colors.track }]}
          >
            <Icon glyph={showsIntake ? Check : Plus} color={ink} size={14} />
            <Text variant="small" color={ink}>
              {intakeLabel}
            </Text>
          </View>
        </Touchable>
      </Wrap>
      {report.entries.length === 0 && (
        <Text variant="strong" centered>
          {t("chart.empty")}
        </Text>
      )}
      <View
        accessible
        role="img"
        aria-label={t("chart.description", { night: formatNight(report.night, clockStyle) })}
      >
        <HourlyChart report={report} unit={unit} showsIntake={showsIntake} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
    gap: space.xs,
  },
  header: { paddingLeft: space.xs },
  toggle: { justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
  },
});
