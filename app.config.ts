// Lets this file import TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import en from "./src/i18n/locales/en.json";
import { palettes } from "./src/ui/tokens";

const APP_ID = "app.rill.diary";

const config: ExpoConfig = {
  name: "Rill",
  slug: "rill",
  scheme: "rill",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.RILL_APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // Without this text, Save Image in the share sheet is missing or crashes. Only it ever asks.
    infoPlist: { NSPhotoLibraryAddUsageDescription: en.system.saveImage },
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
    ["expo-localization", { supportsRTL: false }],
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
