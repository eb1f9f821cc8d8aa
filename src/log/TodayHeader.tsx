import { StyleSheet, View } from "react-native";

import type { LocalDay } from "../diary/localTime";
import type { Totals } from "../diary/totals";
import type { VolumeUnit } from "../diary/units";
import { formatDay } from "../i18n/dates";
import { t } from "../i18n/t";
import { formatAmount, unitName } from "../i18n/volumes";
import { Landscape, SUN_CLEARANCE } from "../ui/Landscape";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

type Props = { today: LocalDay; totals: Totals; unit: VolumeUnit };

export function TodayHeader({ today, totals, unit }: Props) {
  const { dayVoids, nightVoids, totalIntakeMl } = totals;

  return (
    <Landscape>
      <Text role="heading" variant="heading" style={styles.date}>
        {formatDay(today, "weekday")}
      </Text>
      <Wrap style={styles.counts}>
        <Count value={String(dayVoids)} caption={t("log.dayVoids", { count: dayVoids })} />
        <Count value={String(nightVoids)} caption={t("log.nightVoids", { count: nightVoids })} />
        <Count
          value={formatAmount(totalIntakeMl, unit)}
          caption={t("log.intake", { unit: unitName(unit) })}
        />
      </Wrap>
    </Landscape>
  );
}

function Count({ value, caption }: { value: string; caption: string }) {
  return (
    <View accessible role="group" aria-label={`${value} ${caption}`} style={styles.count}>
      <Text variant="numeral" maxFontSizeMultiplier={1.2} style={styles.value}>
        {value}
      </Text>
      <Text variant="detail">{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { marginRight: SUN_CLEARANCE },
  counts: { columnGap: space.md, rowGap: 0 },
  count: { minWidth: "29%" },
  value: { marginBottom: -space.xs },
});
