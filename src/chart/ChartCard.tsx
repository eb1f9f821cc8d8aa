import { memo, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { hourlyBars, hourlyFrame } from "../report/plot/hourlyPlot";
import { PlotView } from "../report/plot/PlotView";
import type { RangeReport } from "../report/readRange";
import { usePresent } from "../services/Present";
import { Card } from "../ui/Card";
import { Eyebrow } from "../ui/Eyebrow";
import { LARGE_TEXT_SCALE, useIsTextLarge } from "../ui/LargeText";
import { MAX_TEXT_SCALE, Text } from "../ui/Text";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

import { byHourTitle } from "./byHourTitle";
import { IntakeToggle } from "./IntakeToggle";
import type { Switch } from "./useSwitch";

const PLOT_HEIGHT = 130;
const CARD_PADDING = space.md;

type Props = { report: RangeReport; unit: VolumeUnit; intake: Switch };

export const ChartCard = memo(function ChartCard({
  report: { range, night, stats },
  unit,
  intake,
}: Props) {
  const locale = useLocale();
  const { t, formatNight } = locale;
  const width = useWindowDimensions().width - 2 * (space.lg + CARD_PADDING);
  const isTextLarge = useIsTextLarge();
  const { clockStyle } = usePresent();
  const intakeUnit = intake.isOn ? unit : null;
  const frame = useMemo(
    () => hourlyFrame(locale, night, { intakeUnit, clockStyle, isTextLarge }),
    [locale, night, intakeUnit, clockStyle, isTextLarge],
  );

  return (
    <Card style={styles.card}>
      <Wrap spread style={styles.header}>
        <Eyebrow role="heading" style={[styles.title, isTextLarge && styles.wholeLine]}>
          {byHourTitle(locale, range)}
        </Eyebrow>
        <IntakeToggle unit={unit} {...intake} />
      </Wrap>
      {stats.daysWithEntries === 0 && (
        <Text variant="strong" centered>
          {t("chart.empty")}
        </Text>
      )}
      <View
        accessible
        role="img"
        aria-label={t("chart.description", { night: formatNight(night, clockStyle) })}
      >
        <PlotView
          plot={{ ...frame, ...hourlyBars(locale, stats.hourBins, intakeUnit) }}
          width={width}
          height={PLOT_HEIGHT}
          textScale={isTextLarge ? MAX_TEXT_SCALE : LARGE_TEXT_SCALE}
        />
      </View>
    </Card>
  );
});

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
});
