import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { hourlyPlot } from "../report/plot/hourlyPlot";
import { PlotView } from "../report/plot/PlotView";
import type { RangeReport } from "../report/readRange";
import { usePresent } from "../services/Present";
import { Card } from "../ui/Card";
import { Eyebrow } from "../ui/Eyebrow";
import { Icon } from "../ui/Icon";
import { LARGE_TEXT_SCALE, useIsTextLarge } from "../ui/LargeText";
import { MAX_TEXT_SCALE, Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

const PLOT_HEIGHT = 130;
const CARD_PADDING = space.md;

type Props = { title: string; report: RangeReport; unit: VolumeUnit };

export function ChartCard({ title, report, unit }: Props) {
  const locale = useLocale();
  const { t, formatNight, unitName } = locale;
  const width = useWindowDimensions().width - 2 * (space.lg + CARD_PADDING);
  const isTextLarge = useIsTextLarge();
  const colors = useColors();
  const { clockStyle } = usePresent();
  const [showsIntake, setShowsIntake] = useState(true);
  const intakeLabel = t("chart.intake", { unit: unitName(unit) });
  const plot = hourlyPlot(locale, report, {
    intakeUnit: showsIntake ? unit : null,
    clockStyle,
    hoursPerLabel: (clockStyle === 12 ? 6 : 3) * (isTextLarge ? 2 : 1),
  });
  const ink = showsIntake ? "sage" : "textSoft";

  return (
    <Card style={styles.card}>
      <Wrap spread style={styles.header}>
        <Eyebrow role="heading" style={[styles.title, isTextLarge && styles.wholeLine]}>
          {title}
        </Eyebrow>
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
      {report.stats.daysWithEntries === 0 && (
        <Text variant="strong" centered>
          {t("chart.empty")}
        </Text>
      )}
      <View
        accessible
        role="img"
        aria-label={t("chart.description", { night: formatNight(report.night, clockStyle) })}
      >
        <PlotView
          plot={plot}
          width={width}
          height={PLOT_HEIGHT}
          textScale={isTextLarge ? MAX_TEXT_SCALE : LARGE_TEXT_SCALE}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: CARD_PADDING,
    paddingTop: space.xs,
    paddingBottom: space.md,
    gap: space.xs,
  },
  header: { paddingLeft: space.xs },
  title: { flexGrow: 1, flexBasis: 140, paddingVertical: space.sm },
  wholeLine: { flexBasis: "100%" },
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
