import { t } from "../i18n/t";
import { showToast, type ToastContent } from "../ui/toasts";

import { useServices } from "./services";

export function useToast() {
  const { clock } = useServices();

  return {
    show(message: string, actions?: ToastContent["actions"], about?: string): void {
      showToast({ message, actions, about }, clock.now());
    },

    showError(message: string, retry?: () => void): void {
      const actions = retry && [
        { label: t("actions.dismiss") },
        { label: t("actions.retry"), run: retry },
      ];
      showToast({ message, actions, isError: true }, clock.now());
    },
  };
}
