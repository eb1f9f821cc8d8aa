import { Activity, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import type { LocalDay } from "../diary/localTime";
import { type Period, periodRange } from "../diary/ranges";
import { NearestEntries } from "../report/NearestEntries";
import { useReport } from "../report/useReport";
import type { DiaryRevision } from "../store/useDiaryRevision";
import { space } from "../ui/tokens";

import { ChartCard } from "./ChartCard";
import { FirstCards, LaterCards } from "./FigureCards";
import { HourByHour } from "./HourByHour";
import type { Switch } from "./useSwitch";

type Props = {
  diary: DiaryRevision;
  period: Period;
  day: LocalDay;
  intake: Switch;
  hourByHour: Switch;
  isShown: boolean;
  onGo: (day: LocalDay) => void;
};

/**
 * One period's chart and figures. While it is hidden React draws it in spare time, so that it is
 * ready when it is chosen. Nothing hidden can subscribe to a store, so all of it comes by props.
 * Reanimated cannot find a hidden view, so whatever moves, a `Button` too, waits for `isShown`.
 */
export function PeriodReport(props: Props) {
  const { isShown } = props;
  return (
    // Never flattened, or each switch would move both periods' native views to new parents.
    <View
      collapsable={false}
      collapsableChildren={false}
      aria-hidden={!isShown}
      style={isShown ? styles.shown : styles.hidden}
    >
      <Activity mode={isShown ? "visible" : "hidden"}>
        <Cards {...props} />
      </Activity>
    </View>
  );
}

function Cards({ diary, period, day, intake, hourByHour, isShown, onGo }: Props) {
  const unit = diary.settings().volumeUnit;
  const report = useReport(diary, periodRange(period, day), unit);
  const hasEntries = report.stats.daysWithEntries > 0;
  const later = useDeferredValue(isShown && hasEntries ? report : null, null);

  return (
    <>
      <ChartCard report={report} unit={unit} intake={intake} />
      {hasEntries && <FirstCards report={report} unit={unit} />}
      {hasEntries && later && (
        <>
          <LaterCards report={later} unit={unit} />
          <HourByHour report={later} unit={unit} disclosure={hourByHour} />
        </>
      )}
      {!hasEntries && isShown && (
        <NearestEntries
          diary={diary}
          range={report.range}
          onGo={(nearest, moved) => onGo(period === "week" ? moved.last : nearest)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { gap: space.md },
  // In React Native 0.86, measuring the parent of a `display: none` view can fail Yoga's
  // YGNodeGetOwner assertion. An absolute view of a fixed size is never measured.
  hidden: { position: "absolute", width: 0, height: 0 },
});
