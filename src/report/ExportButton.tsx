import Share from "lucide-react-native/icons/share";

import type { DayRange } from "../diary/ranges";
import { t } from "../i18n/t";
import { Button } from "../ui/Button";

import { openExport } from "./exportRoute";

export function ExportButton({ range }: { range?: DayRange }) {
  return (
    <Button
      label={t("actions.export")}
      icon={Share}
      variant="accent"
      onPress={() => openExport(range)}
    />
  );
}
