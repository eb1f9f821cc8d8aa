import { NavigationBar } from "expo-navigation-bar";
import { type ErrorBoundaryProps, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { memo, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import type { Language } from "./diary/settings";
import { LocaleProvider } from "./i18n/LocaleProvider";
import { TroubleScreen } from "./notice/TroubleScreen";
import { FollowPresent } from "./services/Present";
import { useServices } from "./services/services";
import { useLocaleFor } from "./services/useLocaleFor";
import { useSweepExports } from "./services/useSweepExports";
import { OpenDiary } from "./store/OpenDiary";
import { useSettings } from "./store/usePreferences";
import { MeasureText } from "./ui/LargeText";
import { SheetHost } from "./ui/sheet/SheetHost";
import { removeAllSheets } from "./ui/sheet/sheets";
import { Theme, useColors } from "./ui/theme";

/** What every screen stands on: the theme, the open diary, the clock, the language and the sheets. */
export function RootLayout() {
  return (
    <Surface>
      <OpenDiary
        renderFailure={(error, retry) => (
          <InLanguage language={null}>
            <TroubleScreen during="open" error={error} onRetry={retry} />
          </InLanguage>
        )}
      >
        <FollowPresent>
          <InChosenLanguage>
            <SheetHost>
              <Routes />
            </SheetHost>
          </InChosenLanguage>
        </FollowPresent>
      </OpenDiary>
    </Surface>
  );
}

/** The router shows this in place of `RootLayout` after a render error. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  function startAgain() {
    // The error may have come from a sheet, which would only fail again.
    removeAllSheets();
    void retry();
  }

  return (
    <Surface>
      <InLanguage language={null}>
        <TroubleScreen during="crash" error={error} onRetry={startAgain} />
      </InLanguage>
    </Surface>
  );
}

function Surface({ children }: { children: ReactNode }) {
  const { hideSplash } = useServices();

  return (
    // The router draws nothing until the phone has answered it, so the splash waits for a layout.
    <GestureHandlerRootView onLayout={() => hideSplash()}>
      <StatusBar style="auto" />
      <NavigationBar style="auto" />
      <Theme>
        <MeasureText>{children}</MeasureText>
      </Theme>
    </GestureHandlerRootView>
  );
}

function InLanguage({ language, children }: { language: Language | null; children: ReactNode }) {
  return <LocaleProvider locale={useLocaleFor(language)}>{children}</LocaleProvider>;
}

function InChosenLanguage({ children }: { children: ReactNode }) {
  return <InLanguage language={useSettings().language}>{children}</InLanguage>;
}

function Routes() {
  useSweepExports();
  return <GuardedStack isNoticeAccepted={useSettings().disclaimerAccepted} />;
}

/** Memoised, so that a write does not render the navigator again. */
const GuardedStack = memo(function GuardedStack({
  isNoticeAccepted,
}: {
  isNoticeAccepted: boolean;
}) {
  const contentStyle = { backgroundColor: useColors().page };
  const animation = useReducedMotion() ? "none" : "default";

  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle }}>
      <Stack.Protected guard={isNoticeAccepted}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="export" />
      </Stack.Protected>
      <Stack.Protected guard={!isNoticeAccepted}>
        <Stack.Screen name="notice" />
      </Stack.Protected>
    </Stack>
  );
});
