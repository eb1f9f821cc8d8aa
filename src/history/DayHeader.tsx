import { StyleSheet } from "react-native";

import type { Totals } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import { formatRelativeDay } from "../i18n/dates";
import { t } from "../i18n/t";
import { formatMeasured, formatWithUnit } from "../i18n/volumes";
import { usePresent } from "../services/Present";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

import type { DayHeading } from "./readHistory";

type Props = {
  heading: DayHeading;
  unit: VolumeUnit;
  /** It is the one that stays at the top of the list, which a screen reader need not read again. */
  isCopy: boolean;
};

export function DayHeader({ heading, unit, isCopy }: Props) {
  const backgroundColor = useColors().page;
  const { today } = usePresent();

  return (
    <Wrap
      spread
      accessible
      role="heading"
      aria-hidden={isCopy}
      style={[styles.header, { backgroundColor }]}
    >
      <Text variant="eyebrow" color="textSoft">
        {formatRelativeDay(heading.day, today, "weekdayShort")}
      </Text>
      <Text variant="detail" color="textSoft">
        {describeTotals(heading.totals, unit)}
      </Text>
    </Wrap>
  );
}

function describeTotals(totals: Totals, unit: VolumeUnit): string {
  const parts: string[] = [t("counts.voids", { count: totals.voids })];
  if (totals.leaks > 0) parts.push(t("counts.leaks", { count: totals.leaks }));
  if (totals.drinks > 0) parts.push(describeIntake(totals, unit));
  return parts.join(" · ");
}

function describeIntake({ drinks, measuredDrinks, totalIntakeMl }: Totals, unit: VolumeUnit) {
  if (measuredDrinks === 0) return t("counts.drinks", { count: drinks });
  const volume = formatWithUnit(totalIntakeMl, unit);
  if (measuredDrinks === drinks) return t("history.intake", { volume });
  return t("history.intakePartly", { volume, measured: formatMeasured(measuredDrinks, drinks) });
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
