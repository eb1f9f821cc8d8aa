import Share from "lucide-react-native/icons/share";
import useLatestCallback from "use-latest-callback";

import type { DayRange } from "../diary/ranges";
import { useLocale } from "../i18n/LocaleProvider";
import { Button } from "../ui/Button";

import { openExport } from "./exportRoute";

export function ExportButton({ range }: { range?: DayRange }) {
  const { t } = useLocale();
  const open = useLatestCallback(() => openExport(range));
  return <Button label={t("actions.export")} icon={Share} variant="accent" onPress={open} />;
}
