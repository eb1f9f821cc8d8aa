import FileUp from "lucide-react-native/icons/file-up";
import { useTranslation } from "react-i18next";

import { usePresent } from "../services/Present";
import { type ExportedFile, useServices } from "../services/services";
import { useToast } from "../services/useToast";
import { useDiaryFile } from "../store/useDiaryFile";
import { type Destination, useShare } from "../store/useShare";
import { ActionRow } from "../ui/ActionRow";
import { Progress } from "../ui/Progress";
import { openSheet } from "../ui/sheet/sheets";

import { backupFileName, backupParts, BackupTooLargeError } from "./backupParts";
import { DestinationSheet } from "./DestinationSheet";
import { MAX_FILE_MB } from "./format";

export function SaveBackupRow() {
  const { t } = useTranslation();
  const { saveToFolder } = useServices();
  const { writeFile, progress } = useDiaryFile();
  const { today } = usePresent();
  const toast = useToast();
  const { share, preparing } = useShare();

  async function createFile(signal: AbortSignal): Promise<ExportedFile | null> {
    try {
      return await writeFile({ name: backupFileName(today), partsOf: backupParts, signal });
    } catch (error) {
      if (!(error instanceof BackupTooLargeError)) throw error;
      toast.showError({ key: "backup", message: t("backup.tooLarge", { max: MAX_FILE_MB }) });
      return null;
    }
  }

  function save() {
    const send = (destination?: Destination) => void share("json", createFile, destination);
    if (!saveToFolder) return send();

    const folder: Destination = {
      failure: t("backup.folderFailed"),
      async send(file, mimeType) {
        const isSaved = await saveToFolder(file, mimeType);
        if (isSaved) toast.show({ key: "backup", message: t("backup.saved"), detail: file.name });
      },
    };
    openSheet(<DestinationSheet onFolder={() => send(folder)} onApp={() => send()} />);
  }

  return (
    <>
      <ActionRow
        title={t("backup.save")}
        hint={t("backup.saveHint")}
        icon={FileUp}
        hue="sage"
        onPress={save}
      />
      {preparing && <Progress message={t("backup.saving")} done={progress} />}
    </>
  );
}
