import { useTranslation } from "react-i18next";

import { Card } from "../ui/Card";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";
import { Warning } from "../ui/Warning";

type Props = { problem: string; onPickAnother: () => void };

/** Says why a file cannot be restored, for as long as the user needs to read it. */
export function RefusalSheet({ problem, onPickAnother }: Props) {
  const { t } = useTranslation();
  const close = useCloseSheet();

  function pickAnother() {
    close();
    onPickAnother();
  }

  return (
    <Sheet
      title={t("backup.sheetTitle")}
      confirm={{ label: t("actions.retry"), onPress: pickAnother }}
    >
      <Card>
        <Text variant="strong">{t("backup.refused")}</Text>
        <Text>{t("backup.unchanged")}</Text>
      </Card>
      <Warning message={problem} />
    </Sheet>
  );
}
