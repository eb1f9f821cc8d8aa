import { Nunito_300Light } from "@expo-google-fonts/nunito/300Light";
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";

import { type Services, ServicesContext } from "./services/services";
import { fonts } from "./ui/tokens";

const FONT_FILES = {
  [fonts.light]: Nunito_300Light,
  [fonts.regular]: Nunito_400Regular,
  [fonts.semiBold]: Nunito_600SemiBold,
  [fonts.extraBold]: Nunito_800ExtraBold,
};

type Props = { services: Services; routes: ComponentProps<typeof ExpoRoot>["context"] };

export function App({ services, routes }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // The diary in the system's font is better than no diary.
  const isReady = areFontsLoaded || fontError !== null;

  return (
    <ServicesContext value={services}>{isReady && <ExpoRoot context={routes} />}</ServicesContext>
  );
}
