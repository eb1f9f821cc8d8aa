import { defaultNight, type NightWindow } from "./night";
import type { VolumeUnit } from "./units";

export const EXPORT_RANGE_DAYS = [3, 7] as const;

export type Settings = NightWindow & {
  disclaimerAccepted: boolean;
  lastExportRangeDays: (typeof EXPORT_RANGE_DAYS)[number];
  volumeUnit: VolumeUnit;
};

export const defaultSettings: Settings = {
  ...defaultNight,
  disclaimerAccepted: false,
  lastExportRangeDays: 3,
  volumeUnit: "ml",
};
