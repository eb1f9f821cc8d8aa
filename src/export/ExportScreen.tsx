import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatNumber } from "../i18n/numbers";
import { t } from "../i18n/t";
import { useReport } from "../report/useReport";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { IconButton } from "../ui/IconButton";
import { Progress } from "../ui/Progress";
import { Screen, ScreenBody } from "../ui/Screen";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { Warning } from "../ui/Warning";

import { ImagePreview } from "./image/ImagePreview";
import { useSummaryImage } from "./image/useSummaryImage";
import { RangePicker } from "./RangePicker";
import { ShareButtons } from "./ShareButtons";
import { useExportRange } from "./useExportRange";

export function ExportScreen() {
  const insets = useSafeAreaInsets();
  const exportRange = useExportRange();
  // Reading years of entries takes a moment, so the choice shows first and the report follows.
  const range = useDeferredValue(exportRange.range);
  const report = useReport(range);
  const image = useSummaryImage(report);

  const back = <IconButton label={t("actions.back")} icon={ArrowLeft} onPress={goBack} />;

  return (
    <View style={styles.screen}>
      {/* iOS captures only a view that is on screen and opaque, so it lies behind the page. */}
      <View aria-hidden style={styles.behind}>
        {image.page}
      </View>
      <Screen title={t("actions.export")} leading={back} bottomInset={insets.bottom}>
        <ScreenBody bottomInset={insets.bottom}>
          <RangePicker {...exportRange} />
          {range === exportRange.range ? (
            <>
              <Coverage count={report.entries.length} />
              <ShareButtons report={report} image={image.file} />
              <Section title={t("export.preview")}>
                <ImagePreview image={image} range={range} />
              </Section>
            </>
          ) : (
            <Progress message={t("export.creating")} />
          )}
        </ScreenBody>
      </Screen>
    </View>
  );
}

/** Says so when the range leaves entries out. */
function Coverage({ count }: { count: number }) {
  const total = useEntryCount();

  if (count === 0) return <Warning message={t("export.empty")} />;
  if (count === total) return null;
  return (
    <Text color="textSoft" centered>
      {t("export.partial", { count, total: formatNumber(total) })}
    </Text>
  );
}

function useEntryCount(): number {
  const diary = useDiaryRevision();
  return useMemo(() => diary.countEntries(), [diary]);
}

/** A link can open Export with nothing under it. */
function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  behind: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
