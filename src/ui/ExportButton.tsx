import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";

import { t } from "../i18n/t";

import { Button } from "./Button";

export function ExportButton() {
  return (
    <Button
      label={t("actions.export")}
      icon={Share}
      variant="accent"
      onPress={() => router.navigate("/export")}
    />
  );
}
