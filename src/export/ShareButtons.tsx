import ImageIcon from "lucide-react-native/icons/image";
import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Locale } from "../i18n/locale";
import { useLocale } from "../i18n/LocaleProvider";
import type { RangeReport } from "../report/readRange";
import { usePresent } from "../services/Present";
import { type ExportedFile, useServices } from "../services/services";
import { useShare } from "../services/useShare";
import { useSettings } from "../store/usePreferences";
import { Button } from "../ui/Button";
import { size } from "../ui/tokens";
import { Warning } from "../ui/Warning";
import { Wrap } from "../ui/Wrap";

import { toCsv } from "./csv";
import { exportFileName } from "./fileName";
import { diaryHtml, MAX_PDF_ENTRIES } from "./pdf/diaryHtml";
import { paperOf } from "./pdf/paper";

type Props = { report: RangeReport; pageLocale: Locale; image: ExportedFile | null };

export function ShareButtons({ report, pageLocale, image }: Props) {
  const { t, formatNumber } = useLocale();
  const { writeTextFile, printPdf, phoneLocale } = useServices();
  const { clockStyle } = usePresent();
  const { patientName } = useSettings();
  const { share, preparing } = useShare();
  const [tooLongToPrint, setTooLongToPrint] = useState<RangeReport | null>(null);
  const { range, entries } = report;

  function shareImage() {
    if (image) void share("png", () => Promise.resolve(image));
  }

  function shareCsv() {
    void share("csv", () => writeTextFile(exportFileName(range, "csv"), toCsv(entries)));
  }

  function sharePdf() {
    if (entries.length > MAX_PDF_ENTRIES) return setTooLongToPrint(report);
    const paper = paperOf(phoneLocale().region);
    void share("pdf", () =>
      printPdf(
        exportFileName(range, "pdf"),
        diaryHtml(pageLocale, report, { patientName, clockStyle }, paper),
        paper,
      ),
    );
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
