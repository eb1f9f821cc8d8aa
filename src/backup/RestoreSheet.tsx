import { useState } from "react";

import type { DiaryContents } from "../db/repository";
import { UNSAVED_TOAST } from "../entry/useKeepUnsaved";
import { useLocale } from "../i18n/LocaleProvider";
import { useToast } from "../services/useToast";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { Card } from "../ui/Card";
import { nextPaint } from "../ui/nextPaint";
import { Progress } from "../ui/Progress";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";
import { dismissToasts } from "../ui/toast/toasts";
import { Wrap } from "../ui/Wrap";

import type { previewRestore } from "./previewRestore";

type Props = { contents: DiaryContents; preview: ReturnType<typeof previewRestore> };

/** Shows what a checked backup holds, and merges it in when the user says so. */
export function RestoreSheet({ contents, preview }: Props) {
  const { t, formatRange, formatNumber } = useLocale();
  const { write } = useDiaryWrite();
  const toast = useToast();
  const close = useCloseSheet();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restore() {
    setIsRestoring(true);
    await nextPaint();
    write((diary) => diary.restore(contents), {
      failure: "restore",
      onSaved() {
        close();
        // An Undo from before would overwrite what was restored. An unsaved entry is still unsaved.
        dismissToasts((key) => key !== UNSAVED_TOAST);
        toast.show({ key: "restore", message: t("backup.restored") });
      },
    });
    setIsRestoring(false);
  }

  return (
    <Sheet
      title={t("backup.sheetTitle")}
      isBusy={isRestoring}
      confirm={{ label: t("backup.confirm"), disabled: isRestoring, onPress: () => void restore() }}
    >
      {isRestoring && <Progress message={t("backup.restoring")} />}
      <Card>
        <Fact label={t("backup.entries")} value={formatNumber(preview.total)} />
        <Fact
          label={t("backup.dates")}
          value={preview.span ? formatRange(preview.span) : t("app.noValue")}
        />
        <Fact label={t("backup.added")} value={formatNumber(preview.added)} />
        {preview.updated > 0 && (
          <Fact label={t("backup.updated")} value={formatNumber(preview.updated)} />
        )}
      </Card>
      <Card>
        <Text>{t("backup.keepsEntries")}</Text>
        {preview.added > 0 && <Text>{t("backup.deletedReturn")}</Text>}
        <Text>{t("backup.replacesSettings")}</Text>
      </Card>
    </Sheet>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  const { t } = useLocale();
  return (
    <Wrap spread accessible role="group" aria-label={t("field.named", { label, value })}>
      <Text color="textSoft">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Wrap>
  );
}
