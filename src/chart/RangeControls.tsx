import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { LocalDay } from "../diary/localTime";
import { type DayRange, includesDay, type Period, PERIODS } from "../diary/ranges";
import type { Locale } from "../i18n/locale";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { usePicker } from "../services/usePicker";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { useIsTextLarge } from "../ui/LargeText";
import { Segmented } from "../ui/Segmented";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

import type { ChartRange } from "./useChartRange";

export const RangeControls = memo(function RangeControls({
  period,
  day,
  lastDay,
  range,
  goTo,
  step,
  setPeriod,
}: ChartRange) {
  const locale = useLocale();
  const { t } = locale;
  const { today } = usePresent();
  const { pickDay } = usePicker();
  const isTextLarge = useIsTextLarge();
  const showsToday = includesDay(range, today);
  const title = titleOf(locale, period, range, today);
  const backToToday = !showsToday && (
    <TextButton label={t("dates.today")} color="accent" onPress={() => goTo(today)} />
  );

  return (
    <View>
      <Segmented
        label={t("chart.period")}
        options={PERIODS.map((value) => ({ value, text: t(`chart.periods.${value}`) }))}
        value={period}
        onSelect={setPeriod}
      />
      <View style={styles.stepper}>
        <IconButton
          label={t(`chart.previous.${period}`)}
          icon={ChevronLeft}
          isKey
          onPress={() => step(-1)}
        />
        <Touchable
          label={t("field.named", { label: t("chart.pickDate"), value: title })}
          onPress={() => pickDay({ title: t("chart.pickDate"), day, lastDay, onPick: goTo })}
          style={styles.title}
        >
          <Text variant="strong" centered>
            {title}
          </Text>
          {showsToday && <Icon glyph={ChevronDown} color="textSoft" size={16} />}
        </Touchable>
        {!isTextLarge && backToToday}
        <IconButton
          label={t(`chart.next.${period}`)}
          icon={ChevronRight}
          isKey
          onPress={range.last < lastDay ? () => step(1) : undefined}
        />
      </View>
      {isTextLarge && backToToday}
    </View>
  );
});

function titleOf(locale: Locale, period: Period, range: DayRange, today: LocalDay): string {
  switch (period) {
    case "day":
      return locale.formatRelativeDay(range.last, today, "weekdayShort");
    case "week":
      return locale.formatWeek(range, today);
    case "month":
      return locale.formatDay(range.last, "monthYear");
  }
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", marginTop: space.xs, marginBottom: -space.sm },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
});
