import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";

import type { LocalDay } from "../diary/localTime";
import { t } from "../i18n/t";
import { TextButton } from "../ui/TextButton";
import { space } from "../ui/tokens";

import { DayHeader } from "./DayHeader";
import type { HistoryItem } from "./readHistory";
import { SwipeableRow } from "./SwipeableRow";
import type { History } from "./useHistory";

type Props = { history: History; latestDay: LocalDay | undefined };

export function HistoryList({ history, latestDay }: Props) {
  const { items, unit, hasLater, loadEarlier, loadLater } = history;

  // The list holds its place as rows come and go, which at the very top would hide a new day above
  // it. So there, and only there, a new latest day starts the list afresh.
  const [isAtTop, setIsAtTop] = useState(true);
  const [latestDaySeenAtTop, setLatestDaySeenAtTop] = useState(latestDay);
  if (isAtTop && latestDaySeenAtTop !== latestDay) setLatestDaySeenAtTop(latestDay);

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) =>
      item.kind === "day" ? (
        <DayHeader heading={item} unit={unit} />
      ) : (
        <SwipeableRow entry={item} unit={unit} />
      ),
    [unit],
  );

  return (
    <FlashList
      key={latestDaySeenAtTop}
      testID="history"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < 1)}
      onEndReached={loadEarlier}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        hasLater ? (
          <TextButton label={t("history.later")} color="accent" onPress={loadLater} />
        ) : null
      }
    />
  );
}

const keyOf = (item: HistoryItem) => item.id;
const typeOf = (item: HistoryItem) => (item.kind === "day" ? "heading" : "row");

const styles = StyleSheet.create({
  list: { paddingBottom: space.xl },
});
