// Lets this file import TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { LANGUAGES, type Texts } from "./src/i18n/languages";
import { fonts, palettes } from "./src/ui/tokens";

const APP_ID = "app.rill.diary";

const NUNITO = "@expo-google-fonts/nunito";

/** Built into the app, so that a launch does not wait for them to load. */
export const FONT_FILES = {
  [fonts.light]: `${NUNITO}/300Light/Nunito_300Light.ttf`,
  [fonts.regular]: `${NUNITO}/400Regular/Nunito_400Regular.ttf`,
  [fonts.semiBold]: `${NUNITO}/600SemiBold/Nunito_600SemiBold.ttf`,
  [fonts.extraBold]: `${NUNITO}/800ExtraBold/Nunito_800ExtraBold.ttf`,
};

/** Each weight is a family of its own, in which it is the normal one. */
const androidFonts = Object.entries(FONT_FILES).map(([fontFamily, path]) => ({
  fontFamily,
  fontDefinitions: [{ path, weight: 400 }],
}));

const languages = Object.values(LANGUAGES);

/** Without this text, Save Image in the share sheet is missing or crashes. Only it ever asks. */
const photoPermission = ([texts]: [Texts, unknown]) => ({
  NSPhotoLibraryAddUsageDescription: texts.system.saveImage,
});

const config: ExpoConfig = {
  name: "Rill",
  slug: "rill",
  scheme: "rill",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    languages.map(({ tag, load }) => [tag, { ios: photoPermission(load()) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.RILL_APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: photoPermission(LANGUAGES.en.load()),
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // INTERNET is removed by a plugin, since a debug build needs it to reach Metro.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: palettes.light.page,
    },
    // Predictive back would bypass the BackHandler that closes a sheet.
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-font", { ios: { fonts: Object.values(FONT_FILES) }, android: { fonts: androidFonts } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 240,
        backgroundColor: palettes.light.page,
        dark: { image: "./assets/mark-dark.png", backgroundColor: palettes.dark.page },
      },
    ],
    // An app built for iOS 27 stops at launch unless it uses scenes.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-localization",
      { supportsRTL: false, supportedLocales: languages.map(({ tag }) => tag) },
    ],
    [
      "./plugins/withAndroidTheme.ts",
      { accent: palettes.light.accent, darkAccent: palettes.dark.accent },
    ],
    "./plugins/withUploadKey.ts",
    "./plugins/withoutICloudBackup.ts",
    "./plugins/withoutInternetInRelease.ts",
  ],
};

export default config;
