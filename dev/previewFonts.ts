import { Nunito_300Light } from "@expo-google-fonts/nunito/300Light";
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { loadAsync } from "expo-font";

import { fonts } from "../src/ui/tokens";

/** On a phone they are built into the app. */
export function loadPreviewFonts(): Promise<void> {
  return loadAsync({
    [fonts.light]: Nunito_300Light,
    [fonts.regular]: Nunito_400Regular,
    [fonts.semiBold]: Nunito_600SemiBold,
    [fonts.extraBold]: Nunito_800ExtraBold,
  });
}
