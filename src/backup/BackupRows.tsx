import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";

import { t } from "../i18n/t";
import { usePresent } from "../services/Present";
import { useServices } from "../services/services";
import { useShare } from "../services/useShare";
import { useDiary } from "../store/OpenDiary";
import { ActionRow } from "../ui/ActionRow";
import { nextPaint } from "../ui/nextPaint";
import { Progress } from "../ui/Progress";
import { openSheet } from "../ui/sheet/sheets";

import { previewRestore } from "./previewRestore";
import { BadBackupError, readBackup } from "./readBackup";
import { RefusalSheet } from "./RefusalSheet";
import { RestoreSheet } from "./RestoreSheet";
import { backupFileName, writeBackup } from "./writeBackup";

export function SaveBackupRow() {
  const { writeTextFile } = useServices();
  const diary = useDiary();
  const { today } = usePresent();
  const { share, preparing } = useShare();

  return (
    <>
      <ActionRow
        title={t("backup.save")}
        hint={t("backup.saveHint")}
        icon={FileUp}
        hue="sage"
        onPress={() =>
          void share("json", () => writeTextFile(backupFileName(today), writeBackup(diary)))
        }
      />
      {preparing && <Progress message={t("backup.saving")} />}
    </>
  );
}

export function RestoreRow() {
  const { pickFile } = useServices();
  const diary = useDiary();
  const [isChecking, setIsChecking] = useState(false);

  async function checkFile() {
    setIsChecking(true);
    try {
      const file = await pickFile();
      if (!file) return;
      await nextPaint();
      const contents = await readBackup(file).finally(file.discard);
      openSheet(
        <RestoreSheet contents={contents} preview={previewRestore(diary, contents.entries)} />,
      );
    } catch (error) {
      const problem =
        error instanceof BadBackupError ? error.message : t("backup.problems.unreadable");
      openSheet(<RefusalSheet problem={problem} onPickAnother={checkFile} />);
    } finally {
      setIsChecking(false);
    }
  }

  return (
    <>
      <ActionRow
        title={t("backup.restore")}
        hint={t("backup.restoreHint")}
        icon={FileDown}
        hue="sage"
        disabled={isChecking}
        onPress={() => void checkFile()}
      />
      {isChecking && <Progress message={t("backup.reading")} />}
    </>
  );
}
