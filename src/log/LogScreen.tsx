import { useCallback } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePresent } from "../services/Present";
import { useDiaryRead } from "../services/useDiaryRead";
import { useIsTextLarge } from "../ui/LargeText";
import { Page } from "../ui/Page";

import { LatestEntries } from "./LatestEntries";
import { LogButtons } from "./LogButtons";
import { readLog } from "./readLog";
import { TodayCard, TodayHeader } from "./Today";

/** The Void button never moves: only what is under it scrolls. */
export function LogScreen() {
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const { today } = usePresent();
  const { totals, latest, unit } = useDiaryRead(
    useCallback((diary) => readLog(diary, today), [today]),
  );
  const counts = { today, totals, unit };

  return (
    <Page>
      {isTextLarge ? <View style={{ height: insets.top }} /> : <TodayHeader {...counts} />}
      <LogButtons />
      <ScrollView>
        {isTextLarge && <TodayCard {...counts} />}
        <LatestEntries entries={latest} today={today} unit={unit} />
      </ScrollView>
    </Page>
  );
}
