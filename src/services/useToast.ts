import { useLocale } from "../i18n/LocaleProvider";
import { postToast, type ToastContent } from "../ui/toast/toasts";

import { useServices } from "./services";

export type Failure = Pick<ToastContent, "key" | "message" | "detail"> & {
  retry?: () => void;
  onDismiss?: () => void;
};

export function useToast() {
  const { t } = useLocale();
  const { clock } = useServices();

  return {
    show(content: ToastContent): void {
      postToast(content, clock);
    },

    showError({ retry, onDismiss, ...content }: Failure): void {
      const actions = retry && [
        { label: t("actions.dismiss"), run: onDismiss },
        { label: t("actions.retry"), run: retry },
      ];
      postToast({ ...content, actions, isError: true }, clock);
    },
  };
}
