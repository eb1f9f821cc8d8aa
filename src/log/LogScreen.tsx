import { useCallback, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { LatestEntries } from "./LatestEntries";
import { LogButtons } from "./LogButtons";
import { readLog } from "./readLog";
import { TodayHeader } from "./TodayHeader";
import { usePresent } from "../services/Present";
import { useDiaryRead } from "../services/useDiaryRead";
import { Page } from "../ui/Page";

/** Beyond this share of the screen, fixed controls would leave the entries no room. */
const MAX_FIXED_SHARE = 0.7;

export function LogScreen() {
  const window = useWindowDimensions();
  const { today } = usePresent();
  const { totals, latest, unit } = useDiaryRead(
    useCallback((diary) => readLog(diary, today), [today]),
  );

  // The Void button holds still while the entries scroll, unless very large text needs the room.
  const [controlsHeight, setControlsHeight] = useState(0);
  const areControlsFixed = controlsHeight <= window.height * MAX_FIXED_SHARE;
  const controls = (
    <View onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
      <TodayHeader today={today} totals={totals} unit={unit} />
      <LogButtons />
    </View>
  );

  return (
    <Page>
      {areControlsFixed && controls}
      <ScrollView>
        {!areControlsFixed && controls}
        <LatestEntries entries={latest} today={today} unit={unit} />
      </ScrollView>
    </Page>
  );
}
