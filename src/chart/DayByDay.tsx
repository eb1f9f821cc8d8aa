import { StyleSheet, View } from "react-native";

import type { ClinicDay, DayPart } from "../diary/clinic/clinicDays";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { dayFigures } from "../report/dayFigures";
import { valueWithUnit } from "../report/figures";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

/** A row for each day that has entries. */
export function DayByDay({ days, unit }: { days: ClinicDay[]; unit: VolumeUnit }) {
  const { t } = useLocale();
  const mostVoids = Math.max(1, ...days.map(({ voided }) => voided.count));

  return (
    <Section title={t("days.dayByDay")}>
      <Card style={styles.card}>
        {days.map((day, index) => (
          <DayRow key={index} day={day} unit={unit} mostVoids={mostVoids} />
        ))}
        <Text variant="detail" color="textSoft" style={styles.key}>
          {t("days.key")}
        </Text>
      </Card>
    </Section>
  );
}

function DayRow({ day, unit, mostVoids }: { day: ClinicDay; unit: VolumeUnit; mostVoids: number }) {
  const locale = useLocale();
  const { t, formatDay } = locale;
  const colors = useColors();
  const figures = dayFigures(locale, day, unit);
  const date = formatDay(day.date, "weekdayDay");
  const voids = t("days.split", { daytime: figures.daytime, overnight: figures.overnight });
  const volumes = (["voided", "voidedOvernight", "intake"] as const)
    .filter((name) => day[name].volumeMl !== null)
    .map((name): string =>
      t(`days.totals.${name}`, { volume: valueWithUnit(locale, figures[name]) }),
    );
  const details = day.leaks > 0 ? [...volumes, t("counts.leaks", { count: day.leaks })] : volumes;

  const bar = ({ voids: count }: DayPart, backgroundColor: string) =>
    count > 0 && (
      <View style={[styles.bar, { width: `${(100 * count) / mostVoids}%`, backgroundColor }]} />
    );

  return (
    <View
      accessible
      role="group"
      aria-label={[date, voids, ...details].join(", ")}
      style={[styles.row, { borderColor: colors.track }]}
    >
      <Wrap spread>
        <Text variant="strong">{date}</Text>
        <Text variant="detail">{voids}</Text>
      </Wrap>
      <View style={styles.bars}>
        {bar(day.daytime, colors.accent)}
        {bar(day.overnight, colors.dusk)}
      </View>
      <Wrap style={styles.details}>
        {details.map((detail) => (
          <Text key={detail} variant="detail" color="textSoft">
            {detail}
          </Text>
        ))}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm },
  row: { paddingVertical: space.sm, gap: space.xs, borderBottomWidth: 1 },
  bars: { flexDirection: "row", gap: 2 },
  bar: { height: space.sm, flexShrink: 1, borderRadius: radius.pill },
  details: { columnGap: space.lg, rowGap: 0 },
  key: { paddingTop: space.sm },
});
