import { FlashList } from "@shopify/flash-list";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import List from "lucide-react-native/icons/list";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import type { LocalDay } from "../diary/localTime";
import { formatDay } from "../i18n/dates";
import { t } from "../i18n/t";
import { useDiarySpan, useLastReachableDay } from "../services/useDiarySpan";
import { usePicker } from "../services/usePicker";
import { useToast } from "../services/useToast";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { TextButton } from "../ui/TextButton";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

import { DayHeader } from "./DayHeader";
import { ExportButton } from "./ExportButton";
import type { HistoryItem } from "./readHistory";
import { SwipeableRow } from "./SwipeableRow";
import { useHistory } from "./useHistory";

export function HistoryScreen() {
  const history = useHistory();
  const { items, topDay, hasLater, unit } = history;
  const latestDay = useDiarySpan()?.last;
  const lastDay = useLastReachableDay();
  const { pickDay } = usePicker();
  const toast = useToast();

  function goTo(day: LocalDay) {
    history.jumpTo(day);
    if (!history.hasEntriesOn(day))
      toast.show(t("history.nothingOn", { date: formatDay(day, "dayMonthYear") }));
  }

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) =>
      item.kind === "day" ? (
        <DayHeader heading={item} unit={unit} />
      ) : (
        <SwipeableRow entry={item} unit={unit} />
      ),
    [unit],
  );

  const actions = (
    <Wrap>
      {topDay !== undefined && (
        <IconButton
          label={t("history.jump")}
          icon={CalendarSearch}
          color="accent"
          onPress={() => pickDay({ title: t("history.jump"), day: topDay, lastDay, onPick: goTo })}
        />
      )}
      <ExportButton />
    </Wrap>
  );

  return (
    <Screen title={t("tabs.history")} trailing={actions}>
      {hasLater && (
        <Button
          label={t("history.latest")}
          icon={ArrowUpToLine}
          variant="neutral"
          onPress={history.jumpToLatest}
          style={styles.button}
        />
      )}
      <FlashList
        // The list holds its place as rows come and go, which would hide a new day above it.
        key={`${history.jumps} ${latestDay}`}
        testID="history"
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onEndReached={history.loadEarlier}
        onEndReachedThreshold={2}

        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hasLater ? (
            <TextButton label={t("history.later")} color="accent" onPress={history.loadLater} />
          ) : null
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState icon={List} message={t("history.empty")} />
          </View>
        }
      />
    </Screen>
  );
}

const keyOf = (item: HistoryItem) => item.id;
const typeOf = (item: HistoryItem) => (item.kind === "day" ? "heading" : "row");

const styles = StyleSheet.create({
  list: { paddingBottom: space.xl },
  button: { marginHorizontal: space.lg, marginBottom: space.sm },
  empty: { padding: space.lg },
});
