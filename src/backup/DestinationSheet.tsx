import Folder from "lucide-react-native/icons/folder";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../ui/ActionRow";
import { Card } from "../ui/Card";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";

export function DestinationSheet({ onFolder, onApp }: { onFolder: () => void; onApp: () => void }) {
  const { t } = useTranslation();
  const close = useCloseSheet();

  function choose(action: () => void) {
    close();
    action();
  }

  return (
    <Sheet title={t("backup.save")}>
      <Card>
        <ActionRow
          title={t("backup.toFolder")}
          hint={t("backup.toFolderHint")}
          icon={Folder}
          hue="sage"
          onPress={() => choose(onFolder)}
        />
        <ActionRow
          title={t("backup.toApp")}
          hint={t("backup.toAppHint")}
          icon={Share}
          hue="sage"
          onPress={() => choose(onApp)}
        />
      </Card>
    </Sheet>
  );
}
