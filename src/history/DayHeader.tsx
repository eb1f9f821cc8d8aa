import { StyleSheet } from "react-native";

import type { Totals } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import type { Locale } from "../i18n/locale";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { Eyebrow } from "../ui/Eyebrow";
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
  const locale = useLocale();
  const { formatRelativeDay } = locale;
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
      <Eyebrow>{formatRelativeDay(heading.day, today, "weekdayShort")}</Eyebrow>
      <Text variant="detail" color="textSoft">
        {describeTotals(locale, heading.totals, unit)}
      </Text>
    </Wrap>
  );
}

function describeTotals(locale: Locale, totals: Totals, unit: VolumeUnit): string {
  const { t } = locale;
  const parts: string[] = [t("counts.voids", { count: totals.voids })];
  if (totals.leaks > 0) parts.push(t("counts.leaks", { count: totals.leaks }));
  if (totals.drinks > 0) parts.push(describeIntake(locale, totals, unit));
  return parts.join(" · ");
}

function describeIntake(
  locale: Locale,
  { drinks, measuredDrinks, totalIntakeMl }: Totals,
  unit: VolumeUnit,
) {
  const { t, formatWithUnit, formatMeasured } = locale;
  if (measuredDrinks === 0) return t("counts.drinks", { count: drinks });
  const volume = formatWithUnit(totalIntakeMl, unit);
  if (measuredDrinks === drinks) return t("history.intake", { volume });
  return t("history.intakePartly", { volume, measured: formatMeasured(measuredDrinks, drinks) });
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
