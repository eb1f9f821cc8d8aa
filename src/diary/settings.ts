import { defaultNight, type NightWindow } from "./night";
import type { VolumeUnit } from "./units";

export const EXPORT_RANGE_DAYS = [3, 7] as const;

export type Settings = NightWindow & {
  disclaimerAccepted: boolean;
  lastExportRangeDays: (typeof EXPORT_RANGE_DAYS)[number];
  volumeUnit: VolumeUnit;
  /** Printed on the image and the PDF. */
  patientName: string | null;
};

export const defaultSettings: Settings = {
  ...defaultNight,
  disclaimerAccepted: false,
  lastExportRangeDays: 3,
  volumeUnit: "ml",
  patientName: null,
};
