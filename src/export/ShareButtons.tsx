import ImageIcon from "lucide-react-native/icons/image";
import { useState } from "react";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";

import { localTimeOf } from "../diary/localTime";
import type { Locale } from "../i18n/locale";
import { useLocale } from "../i18n/LocaleProvider";
import { type RangeReport, readRangeWithNotes } from "../report/readRange";
import { presentMoment, usePresent } from "../services/Present";
import { type ExportedFile, useServices } from "../services/services";
import { useDiary } from "../store/OpenDiary";
import { useDiaryFile } from "../store/useDiaryFile";
import { useSettings } from "../store/usePreferences";
import { useShare } from "../store/useShare";
import { Button } from "../ui/Button";
import { Progress } from "../ui/Progress";
import { size } from "../ui/tokens";
import { Warning } from "../ui/Warning";
import { Wrap } from "../ui/Wrap";

import { csvParts } from "./csv";
import { exportFileName } from "./fileName";
import { diaryHtml, MAX_PDF_ENTRIES } from "./pdf/diaryHtml";
import { paperOf } from "./pdf/paper";

type Props = { report: RangeReport; pageLocale: Locale; image: ExportedFile | null };

export function ShareButtons({ report, pageLocale, image }: Props) {
  const { t, formatNumber } = useLocale();
  const { printPdf, phoneLocale, clock } = useServices();
  const diary = useDiary();
  const { writeFile, progress } = useDiaryFile();
  const { clockStyle } = usePresent();
  const { patientName } = useSettings();
  const { share, preparing } = useShare();
  const [tooLongToPrint, setTooLongToPrint] = useState<RangeReport | null>(null);
  const { range, entries } = report;

  // A Retry can come after the image has been made again.
  const latestImage = useLatestCallback(async () => {
    if (!image) throw new Error("The image is not ready");
    return image;
  });
  const shareImage = () => void share("png", latestImage);

  function shareCsv() {
    const job = {
      name: exportFileName(range, "csv"),
      range,
      partsOf: () => csvParts(diary, range),
    };
    void share("csv", (signal) => writeFile({ ...job, signal }));
  }

  function sharePdf() {
    if (entries.length > MAX_PDF_ENTRIES) return setTooLongToPrint(report);
    const paper = paperOf(phoneLocale().region);
    void share("pdf", () => {
      const whole = readRangeWithNotes(diary, range, localTimeOf(presentMoment(clock)));
      const html = diaryHtml(pageLocale, whole, { patientName, clockStyle }, paper);
      return printPdf(exportFileName(range, "pdf"), html, paper);
    });
  }

  return (
    <>
      <Wrap>
        <Button
          label={t("export.shareImage")}
          icon={ImageIcon}
          disabled={!image}
          onPress={shareImage}
          style={styles.main}
        />
        <Button
          label={t("export.shareCsv")}
          variant="accent"
          busy={preparing === "csv"}
          onPress={shareCsv}
          style={styles.other}
        />
        <Button
          label={t("export.sharePdf")}
          variant="accent"
          busy={preparing === "pdf"}
          onPress={sharePdf}
          style={styles.other}
        />
      </Wrap>
      {preparing === "csv" && <Progress message={t("export.creatingCsv")} done={progress} />}
      {tooLongToPrint === report && (
        <Warning
          message={t("export.pdfTooLong", {
            max: formatNumber(MAX_PDF_ENTRIES),
            entries: formatNumber(entries.length),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  main: { width: "100%", minHeight: size.key },
  other: { flexGrow: 1 },
});
