import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import List from "lucide-react-native/icons/list";
import { StyleSheet } from "react-native";

import { lastReachableDay } from "../diary/ranges";
import { t } from "../i18n/t";
import { ExportButton } from "../report/ExportButton";
import { usePresent } from "../services/Present";
import { usePicker } from "../services/usePicker";
import { useDiarySpan } from "../store/useDiarySpan";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Screen, ScreenBody } from "../ui/Screen";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

import { HistoryList } from "./HistoryList";
import { useHistory } from "./useHistory";

export function HistoryScreen() {
  const history = useHistory();
  const span = useDiarySpan();
  const lastDay = lastReachableDay(usePresent().today, span);
  const { pickDay } = usePicker();
  const { topDay, jumpTo } = history;

  const actions = (
    <Wrap>
      {topDay !== undefined && (
        <IconButton
          label={t("history.jump")}
          icon={CalendarSearch}
          color="accent"
          onPress={() =>
            pickDay({ title: t("history.jump"), day: topDay, lastDay, onPick: jumpTo })
          }
        />
      )}
      <ExportButton />
    </Wrap>
  );

  return (
    <Screen title={t("tabs.history")} trailing={actions}>
      {history.hasLater && (
        <Button
          label={t("history.latest")}
          icon={ArrowUpToLine}
          variant="neutral"
          onPress={history.jumpToLatest}
          style={styles.latest}
        />
      )}
      {history.items.length > 0 ? (
        <HistoryList key={history.jumps} history={history} latestDay={span?.last} />
      ) : (
        <ScreenBody>
          <EmptyState icon={List} message={t("history.empty")} />
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  latest: { marginHorizontal: space.lg },
});
