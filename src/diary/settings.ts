import { defaultNight, type NightWindow } from "./night";
import type { VolumeUnit } from "./units";

export const EXPORT_RANGE_DAYS = [3, 7] as const;

export const LANGUAGE_CODES = [
  "en",
  "es",
  "pt",
  "fr",
  "de",
  "it",
  "nl",
  "pl",
  "tr",
  "ja",
  "ko",
  "zh",
] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

export function asLanguage(code: unknown): Language | null {
  return LANGUAGE_CODES.find((language) => language === code) ?? null;
}

export type Settings = NightWindow & {
  disclaimerAccepted: boolean;
  lastExportRangeDays: (typeof EXPORT_RANGE_DAYS)[number];
  volumeUnit: VolumeUnit;
  /** Printed on the image and the PDF. */
  patientName: string | null;
  /** Null follows the phone. */
  language: Language | null;
  /** Of the image and the PDF. Null follows the app. */
  pageLanguage: Language | null;
};

export const defaultSettings: Settings = {
  ...defaultNight,
  disclaimerAccepted: false,
  lastExportRangeDays: 3,
  volumeUnit: "ml",
  patientName: null,
  language: null,
  pageLanguage: null,
};
