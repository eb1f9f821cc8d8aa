import type { LucideIcon } from "lucide-react-native";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import type { LocalDay } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { ExportButton } from "../report/ExportButton";
import { useDiaryEra } from "../store/OpenDiary";
import { useDayPicker } from "../store/useDayPicker";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { useIsTextLarge } from "../ui/LargeText";
import { Screen, ScreenBody } from "../ui/Screen";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

import { HistoryList } from "./HistoryList";
import { useAddForgotten } from "./useAddForgotten";
import { type History, useHistory } from "./useHistory";

export function HistoryScreen() {
  // After Delete all, History starts again from the latest day.
  return <HistoryOfEra key={useDiaryEra().era} />;
}

function HistoryOfEra() {
  const { t } = useLocale();
  const history = useHistory();
  const { topDay, visitedDay, jumpTo } = history;
  const addForgotten = useLatestCallback(useAddForgotten(visitedDay));

  const actions = (
    <Wrap>
      {topDay !== undefined && <JumpButton day={topDay} onPick={jumpTo} />}
      <ExportButton />
    </Wrap>
  );

  return (
    <Screen title={t("tabs.history")} trailing={actions}>
      <Timeline key={history.jumps} history={history} onAdd={addForgotten} />
    </Screen>
  );
}

function JumpButton({ day, onPick }: { day: LocalDay; onPick: (day: LocalDay) => void }) {
  const title = useLocale().t("history.jump");
  const pickDay = useDayPicker();
  const open = useLatestCallback(() => pickDay({ title, day, onPick }));

  return <IconButton label={title} icon={CalendarSearch} color="accent" onPress={open} />;
}

function Timeline({ history, onAdd }: { history: History; onAdd: () => void }) {
  const { t } = useLocale();
  const [isScrolledFar, setIsScrolledFar] = useState(false);
  const isEmpty = history.items.length === 0;

  return (
    <>
      <View style={styles.tools}>
        <Tool label={t("history.add")} icon={Plus} onPress={onAdd} />
        {!isEmpty && (history.hasLater || isScrolledFar) && (
          <Tool label={t("history.latest")} icon={ArrowUpToLine} onPress={history.jumpToLatest} />
        )}
      </View>
      {isEmpty ? (
        <ScreenBody>
          <EmptyState icon={List} message={t("history.empty")} />
        </ScreenBody>
      ) : (
        <HistoryList history={history} onScrolledFar={setIsScrolledFar} />
      )}
    </>
  );
}

/** With large text the names of two would leave no room for the list. */
function Tool(props: { label: string; icon: LucideIcon; onPress: () => void }) {
  return useIsTextLarge() ? (
    <IconButton color="accent" {...props} />
  ) : (
    <Button variant="neutral" style={styles.tool} {...props} />
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  tool: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: 0 },
});
