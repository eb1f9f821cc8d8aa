import FileDown from "lucide-react-native/icons/file-down";
import { useState } from "react";

import type { DiaryContents } from "../db/repository";
import { useLocale } from "../i18n/LocaleProvider";
import { useServices } from "../services/services";
import { useDiary } from "../store/OpenDiary";
import { useReportFailure } from "../store/repair/useReportFailure";
import { useGuardedRead } from "../store/useGuardedRead";
import { ActionRow } from "../ui/ActionRow";
import { nextPaint } from "../ui/nextPaint";
import { Progress } from "../ui/Progress";
import { openSheet } from "../ui/sheet/sheets";

import { previewRestore } from "./previewRestore";
import { BadBackupError, readBackup } from "./readBackup";
import { RefusalSheet } from "./RefusalSheet";
import { RestoreSheet } from "./RestoreSheet";

export function RestoreRow() {
  const locale = useLocale();
  const { t } = locale;
  const { pickFile } = useServices();
  const diary = useDiary();
  const reportFailure = useReportFailure();
  const guarded = useGuardedRead();
  const [isChecking, setIsChecking] = useState(false);

  async function start() {
    setIsChecking(true);
    const contents = await pickAndRead().catch(refuse);
    if (contents) guarded(() => offer(contents));
    setIsChecking(false);
  }

  async function pickAndRead(): Promise<DiaryContents | null> {
    const file = await pickFile();
    if (!file) return null;
    await nextPaint();
    return readBackup(locale, file).finally(file.discard);
  }

  function refuse(error: unknown): null {
    const isBadBackup = error instanceof BadBackupError;
    if (!isBadBackup) reportFailure(error);
    const problem = isBadBackup ? error.message : t("backup.problems.unreadable");
    openSheet(<RefusalSheet problem={problem} onPickAnother={start} />);
    return null;
  }

  function offer(contents: DiaryContents) {
    const preview = previewRestore(diary, contents.entries);
    openSheet(<RestoreSheet contents={contents} preview={preview} />);
  }

  return (
    <>
      <ActionRow
        title={t("backup.restore")}
        hint={t("backup.restoreHint")}
        icon={FileDown}
        hue="sage"
        disabled={isChecking}
        onPress={() => void start()}
      />
      {isChecking && <Progress message={t("backup.reading")} />}
    </>
  );
}
