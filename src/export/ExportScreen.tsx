import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useLocale } from "../i18n/LocaleProvider";
import { useReport } from "../report/useReport";
import { usePresent } from "../services/Present";
import { useLocaleFor } from "../services/useLocaleFor";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { useSettings } from "../store/usePreferences";
import { DrawnNext } from "../ui/DrawnNext";
import { Progress } from "../ui/Progress";
import { PushedScreen } from "../ui/PushedScreen";
import { Section } from "../ui/Section";

import { exportFileName } from "./fileName";
import { ImagePreview } from "./image/ImagePreview";
import { useSummaryImage } from "./image/useSummaryImage";
import { LeftOut } from "./LeftOut";
import { PageSettings } from "./PageSettings";
import { RangePicker } from "./RangePicker";
import { ShareButtons } from "./ShareButtons";
import { summaryOf } from "./summary/summary";
import { useExportRange } from "./useExportRange";

export function ExportScreen() {
  const { t } = useLocale();
  const exportRange = useExportRange();
  // Reading years of entries takes a moment, so the choice shows first and the report follows.
  const range = useDeferredValue(exportRange.range);
  const diary = useDeferredValue(useDiaryRevision());
  const report = useReport(diary, range, "ml");
  const { patientName, language, pageLanguage } = useSettings();
  const pageLocale = useLocaleFor(pageLanguage ?? language);
  const { clockStyle } = usePresent();
  const summary = useMemo(
    () => summaryOf(pageLocale, report, { patientName, clockStyle }),
    [pageLocale, report, patientName, clockStyle],
  );
  const image = useSummaryImage(pageLocale, summary, exportFileName(range, "png"));

  return (
    <View style={styles.screen}>
      {/* iOS captures only a view that is on screen and opaque, so it lies behind the page. */}
      <View aria-hidden style={styles.behind}>
        <DrawnNext>{image.page}</DrawnNext>
      </View>
      <PushedScreen title={t("actions.export")}>
        <RangePicker {...exportRange} />
        {range === exportRange.range ? (
          <>
            <LeftOut {...exportRange} report={report} />
            <ShareButtons
              // Ends the making of a file whose content is no longer what is shown.
              key={image.content}
              report={report}
              pageLocale={pageLocale}
              image={image.file}
            />
            <PageSettings />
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
