import { isDamage } from "../db/damage";
import { useLocale } from "../i18n/LocaleProvider";
import { useToast } from "../services/useToast";

import { useReportFailure } from "./repair/useReportFailure";

/** For a read in an event handler, where no error boundary would catch its failure. */
export function useGuardedRead() {
  const { t } = useLocale();
  const reportFailure = useReportFailure();
  const toast = useToast();

  return function guarded(read: () => void): void {
    try {
      read();
    } catch (error) {
      reportFailure(error);
      if (!isDamage(error)) toast.showError({ key: "read", message: t("errors.read") });
    }
  };
}
