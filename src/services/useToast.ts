import { t } from "../i18n/t";
import { postToast, type ToastContent } from "../ui/toast/toasts";

import { useServices } from "./services";

export function useToast() {
  const { clock } = useServices();

  return {
    show(key: string, message: string, actions?: ToastContent["actions"]): void {
      postToast({ key, message, actions }, clock.now());
    },

    showError(key: string, message: string, retry?: () => void): void {
      const actions = retry && [
        { label: t("actions.dismiss") },
        { label: t("actions.retry"), run: retry },
      ];
      postToast({ key, message, actions, isError: true }, clock.now());
    },
  };
}
