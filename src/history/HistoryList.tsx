import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { type Entry, entryKey } from "../diary/entry";
import { useLocale } from "../i18n/LocaleProvider";
import { useSettings } from "../store/usePreferences";
import { TextButton } from "../ui/TextButton";
import { size, space } from "../ui/tokens";

import { DayHeader } from "./DayHeader";
import { type HistoryItem, isHeading } from "./readHistory";
import { SwipeableRow } from "./SwipeableRow";
import type { History } from "./useHistory";

/** About a screen and a half. */
const LONG_SCROLL = 1000;

/** FlashList can stop short on a longer way up, so the list then starts afresh. */
const MAX_ROWS_SCROLLED = 60;

/** FlashList would fill its first screen two rows at a time, with a layout after each pair. */
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 12 };

type Props = { history: History; onScrolledFar: (isFar: boolean) => void };

export function HistoryList({ history, onScrolledFar }: Props) {
  const { t } = useLocale();
  const unit = useSettings().volumeUnit;
  const { items, toReveal, hasLater, loadEarlier, loadLater } = history;
  const list = useRef<FlashListRef<HistoryItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const headings = useMemo(
    () => items.flatMap((item, index) => (isHeading(item) ? index : [])),
    [items],
  );

  const reveal = useEffectEvent((entry: Entry) => {
    const index = items.findIndex((item) => keyOf(item) === entryKey(entry));
    if (!list.current || index === -1) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // The first of those may lie under the day's heading, and the last under a toast.
    const isInView = index > startIndex + 1 && index < endIndex - 1;
    if (startIndex - index > MAX_ROWS_SCROLLED) history.jumpToEntry(entry);
    else if (!isInView) void list.current.scrollToIndex({ index, viewPosition: 0.4 });
  });

  useEffect(() => {
    if (isLoaded && toReveal) reveal(toReveal);
  }, [isLoaded, toReveal]);

  const renderItem = useCallback(
    ({ item, target }: ListRenderItemInfo<HistoryItem>) =>
      isHeading(item) ? (
        <DayHeader heading={item} unit={unit} isCopy={target === "StickyHeader"} />
      ) : (
        <SwipeableRow entry={item} unit={unit} />
      ),
    [unit],
  );

  return (
    <FlashList
      ref={list}
      testID="history"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={headings}
      overrideProps={A_SCREENFUL_AT_ONCE}
      onLoad={() => setIsLoaded(true)}
      onScroll={({ nativeEvent }) => onScrolledFar(nativeEvent.contentOffset.y > LONG_SCROLL)}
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

const keyOf = (item: HistoryItem) => (isHeading(item) ? item.id : entryKey(item));
const typeOf = (item: HistoryItem) => (isHeading(item) ? "heading" : "row");

const styles = StyleSheet.create({
  // Room for the last row to rise above a toast.
  list: { paddingBottom: size.key + space.xl },
});
