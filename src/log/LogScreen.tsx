import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePresent } from "../services/Present";
import { useIsTextLarge } from "../ui/LargeText";
import { Page } from "../ui/Page";
import { Scroller } from "../ui/Scroller";

import { LatestEntries } from "./LatestEntries";
import { OtherButtons } from "./OtherButtons";
import { TodayCard, TodayHeader } from "./Today";
import { useLog } from "./useLog";
import { VoidButton } from "./VoidButton";

/** The Void button never moves: only what is under it scrolls. */
export function LogScreen() {
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const { today } = usePresent();
  const { totals, latest, unit } = useLog();
  const counts = { today, totals, unit };

  return (
    <Page>
      {isTextLarge ? <View style={{ height: insets.top }} /> : <TodayHeader {...counts} />}
      <VoidButton />
      {!isTextLarge && <OtherButtons />}
      <Scroller>
        {isTextLarge && <OtherButtons />}
        {isTextLarge && <TodayCard {...counts} />}
        <LatestEntries entries={latest} today={today} unit={unit} />
      </Scroller>
    </Page>
  );
}
