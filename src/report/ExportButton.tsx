import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import type { DayRange } from "../diary/ranges";
import { Button } from "../ui/Button";

import { openExport } from "./exportRoute";

export function ExportButton({ range }: { range?: DayRange }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t("actions.export")}
      icon={Share}
      variant="accent"
      onPress={() => openExport(range)}
    />
  );
}
