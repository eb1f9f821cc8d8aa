import UserRound from "lucide-react-native/icons/user-round";
import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../i18n/t";
import { useReport } from "../report/useReport";
import { usePresent } from "../services/Present";
import { useSettings } from "../store/usePreferences";
import { ActionRow } from "../ui/ActionRow";
import { Card } from "../ui/Card";
import { Progress } from "../ui/Progress";
import { PushedScreen } from "../ui/PushedScreen";
import { Section } from "../ui/Section";
import { openSheet } from "../ui/sheet/sheets";

import { exportFileName } from "./fileName";
import { ImagePreview } from "./image/ImagePreview";
import { useSummaryImage } from "./image/useSummaryImage";
import { LeftOut } from "./LeftOut";
import { NameSheet } from "./NameSheet";
import { RangePicker } from "./RangePicker";
import { ShareButtons } from "./ShareButtons";
import { summaryOf } from "./summary/summary";
import { useExportRange } from "./useExportRange";

export function ExportScreen() {
  const exportRange = useExportRange();
  // Reading years of entries takes a moment, so the choice shows first and the report follows.
  const range = useDeferredValue(exportRange.range);
  const report = useReport(range, "ml");
  const { patientName } = useSettings();
  const { clockStyle } = usePresent();
  const summary = useMemo(
    () => summaryOf(report, { patientName, clockStyle }),
    [report, patientName, clockStyle],
  );
  const image = useSummaryImage(summary, exportFileName(range, "png"));

  return (
    <View style={styles.screen}>
      {/* iOS captures only a view that is on screen and opaque, so it lies behind the page. */}
      <View aria-hidden style={styles.behind}>
        {image.page}
      </View>
      <PushedScreen title={t("actions.export")}>
        <RangePicker {...exportRange} />
        {range === exportRange.range ? (
          <>
            <LeftOut {...exportRange} report={report} />
            <ShareButtons key={image.key} report={report} image={image.file} />
            <Card>
              <ActionRow
                title={t("export.name")}
                hint={patientName ?? t("export.noName")}
                icon={UserRound}
                hue="sage"
                onPress={() => openSheet(<NameSheet name={patientName} />)}
              />
            </Card>
            <Section title={t("export.preview")}>
              <ImagePreview image={image} range={range} />
            </Section>
          </>
        ) : (
          <Progress message={t("export.creating")} />
        )}
      </PushedScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  behind: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
