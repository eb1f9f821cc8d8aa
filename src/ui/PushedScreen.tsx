import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLocale } from "../i18n/LocaleProvider";

import { IconButton } from "./IconButton";
import { Screen, ScreenBody } from "./Screen";
import { ToastStack } from "./toast/ToastStack";

/** A scrolling screen over the tabs, with a way back. */
export function PushedScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const back = <IconButton label={t("actions.back")} icon={ArrowLeft} onPress={leaveScreen} />;

  return (
    <Screen title={title} leading={back}>
      <ScreenBody bottomInset={bottom}>{children}</ScreenBody>
      <ToastStack barHeight={bottom} />
    </Screen>
  );
}

/** A link can open the screen with nothing under it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
