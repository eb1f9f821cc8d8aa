import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { diaryStorage } from "../db/diaryStorage";
import type { Services } from "../services/services";

import { capturePng } from "./capturePng";
import { clock } from "./clock";
import { databaseFolder } from "./database";
import { appendText, createFile, removeExportedFiles, removeFile } from "./exportedFiles";
import { hapticTap } from "./hapticTap";
import { pickDateTime } from "./pickDateTime";
import { pickFile } from "./pickFile";
import { printPdf } from "./printPdf";
import { reportError } from "./reportError";
import { saveToFolder } from "./saveToFolder";
import { hideSplash } from "./splash";

export const phoneServices: Services = {
  appVersion: Constants.expoConfig?.version ?? "",
  ...diaryStorage(databaseFolder),
  clock,
  newId: randomUUID,
  phoneLocale() {
    const locales = getLocales();
    return {
      languages: locales.map(({ languageTag }) => languageTag),
      region: locales[0].regionCode,
    };
  },
  hapticTap,
  hideSplash,
  reportError,
  pickDateTime,
  pickFile,
  createFile,
  appendText,
  removeFile,
  capturePng,
  printPdf,
  removeExportedFiles,
  saveToFolder: Platform.OS === "android" ? saveToFolder : null,
  share: (file, mimeType) => shareAsync(file.uri, { mimeType }),
};
