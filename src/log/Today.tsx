import { StyleSheet, View } from "react-native";

import type { LocalDay } from "../diary/localTime";
import type { Totals } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import type { Locale } from "../i18n/locale";
import { useLocale } from "../i18n/LocaleProvider";
import { Card } from "../ui/Card";
import { Landscape } from "../ui/Landscape";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";

type Props = { today: LocalDay; totals: Totals; unit: VolumeUnit };

/** Today's counts over the Void button. Nothing in it wraps, or a new count could move the button. */
export function TodayHeader({ today, totals, unit }: Props) {
  const locale = useLocale();
  const { formatDay } = locale;
  return (
    <View>
      <Landscape>
        <Text role="heading" variant="heading">
          {formatDay(today, "weekday")}
        </Text>
        <View style={styles.counts}>
          {countsOf(locale, totals, unit).map(({ value, caption, inFull }, index) => (
            <View key={index} accessible role="group" aria-label={inFull} style={styles.count}>
              <Text variant="numeral" maxFontSizeMultiplier={1} style={styles.value}>
                {value}
              </Text>
              <Text variant="detail">{caption}</Text>
            </View>
          ))}
        </View>
      </Landscape>
    </View>
  );
}

/** The same counts for large text, which would push the Void button off a small screen. */
export function TodayCard({ today, totals, unit }: Props) {
  const locale = useLocale();
  const { formatDay } = locale;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textSoft">
        {formatDay(today, "weekday")}
      </Text>
      {countsOf(locale, totals, unit).map(({ inFull }, index) => (
        <Text key={index}>{inFull}</Text>
      ))}
    </Card>
  );
}

function countsOf(
  locale: Locale,
  { dayVoids, nightVoids, totalIntakeMl }: Totals,
  unit: VolumeUnit,
) {
  const { t, unitName, formatAmount, formatWithUnit } = locale;
  return [
    {
      value: dayVoids,
      caption: t("log.dayVoids", { count: dayVoids }),
      inFull: t("log.inFull.dayVoids", { count: dayVoids }),
    },
    {
      value: nightVoids,
      caption: t("log.nightVoids", { count: nightVoids }),
      inFull: t("log.inFull.nightVoids", { count: nightVoids }),
    },
    {
      value: formatAmount(totalIntakeMl, unit),
      caption: t("log.intake", { unit: unitName(unit) }),
      inFull: t("history.intake", { volume: formatWithUnit(totalIntakeMl, unit) }),
    },
  ];
}

const styles = StyleSheet.create({
  counts: { flexDirection: "row", gap: space.sm },
  count: { minWidth: "31%" },
  value: { marginBottom: -space.xs },
  card: { marginHorizontal: space.lg, marginBottom: space.sm, gap: 0 },
});
