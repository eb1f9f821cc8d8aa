import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { binByHourAndNight, type HourBin } from "../diary/hourBins";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import type { RangeReport } from "../report/readRange";
import { usePresent } from "../services/Present";
import { Card } from "../ui/Card";
import { Eyebrow } from "../ui/Eyebrow";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

import { byHourTitle } from "./byHourTitle";
import type { Switch } from "./useSwitch";

type Props = { report: RangeReport; unit: VolumeUnit; disclosure: Switch };

/** The chart as text, for a screen reader and for anyone who wants the exact figures. */
export const HourByHour = memo(function HourByHour({
  report: { range, entries, night, stats },
  unit,
  disclosure: { isOn: isExpanded, toggle },
}: Props) {
  const locale = useLocale();
  const { t } = locale;

  return (
    <Card style={[styles.card, isExpanded && styles.expanded]}>
      <Touchable
        label={t("chart.hourByHour")}
        aria-expanded={isExpanded}
        onPress={toggle}
        style={styles.disclosure}
      >
        <Text variant="strong">{t("chart.hourByHour")}</Text>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textSoft" />
      </Touchable>
      {isExpanded && (
        <>
          <Eyebrow>{byHourTitle(locale, range)}</Eyebrow>
          {binByHourAndNight(entries, night, stats.daysCovered).map((bin) => (
            <HourRow key={bin.startMin} bin={bin} unit={unit} />
          ))}
        </>
      )}
    </Card>
  );
});

function HourRow({ bin, unit }: { bin: HourBin; unit: VolumeUnit }) {
  const { t, formatMinuteOfDay, formatNumber, formatWithUnit } = useLocale();
  const time = formatMinuteOfDay(bin.startMin, usePresent().clockStyle);
  const when = bin.isNight ? t("chart.nightHour", { time }) : time;
  const voids = t("chart.hourVoids", { count: bin.voids, amount: formatNumber(bin.voids) });
  const intake = t("history.intake", { volume: formatWithUnit(bin.intakeMl, unit) });
  const figures = bin.intakeMl > 0 ? `${voids}, ${intake}` : voids;

  return (
    <Wrap spread accessible role="group" aria-label={`${when}, ${figures}`}>
      <Text variant="label" color={bin.isNight ? "dusk" : "text"}>
        {when}
      </Text>
      <Text variant="detail" color="textSoft">
        {figures}
      </Text>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  expanded: { paddingBottom: space.lg },
  disclosure: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
