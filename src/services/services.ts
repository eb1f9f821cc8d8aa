import { createContext, useContext } from "react";
import type { View } from "react-native";

import type { DiaryStorage } from "../db/diaryStorage";
import type { LocalDay, LocalTime } from "../diary/localTime";
import type { Zone } from "../diary/retime";
import type { PhoneLocale } from "../i18n/conventions";
import type { ClockStyle } from "../i18n/dates";

export type Clock = {
  now(): number;
  zone: Zone;
  style(): ClockStyle;
};

/** A file in the app's cache, ready to share. */
export type ExportedFile = { uri: string; name: string };

export type PickedFile = {
  sizeBytes: number;
  read(): Promise<Uint8Array>;
  /** Removes the app's private copy. The user's own file is not touched. */
  discard(): void;
};

export type DateTimeRequest = {
  mode: "date" | "time";
  title: string;
  value: LocalTime;
  lastDay?: LocalDay;
  /** Only the part that `mode` names has a meaning. Not called if the user cancels. */
  onPick(value: LocalTime): void;
  onError(error: unknown): void;
};

export type Size = { width: number; height: number };

/** Everything that only a phone can do. The entry point hands it in. */
export type Services = DiaryStorage & {
  appVersion: string;
  clock: Clock;
  newId(): string;
  phoneLocale(): PhoneLocale;
  hapticTap(): void;
  hideSplash(): void;
  /** Shows a developer an error that the user gets only a plain message for. It leaves no phone. */
  reportError(error: unknown): void;
  pickDateTime(request: DateTimeRequest): void;
  /** Null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;

  /** Makes an empty file, which `appendText` fills. */
  createFile(name: string): Promise<ExportedFile>;
  appendText(file: ExportedFile, text: string): Promise<void>;
  removeFile(file: ExportedFile): void;
  /** The view must be laid out at exactly that many device pixels. */
  capturePng(name: string, view: View, pixels: Size): Promise<ExportedFile>;
  printPdf(name: string, html: string, pagePoints: Size): Promise<ExportedFile>;
  /** Removes the files written before an instant. */
  removeExportedFiles(before: number): void;
  /** Asks for a folder, and gives false on Cancel. Null where the share sheet can save a file. */
  saveToFolder: ((file: ExportedFile, mimeType: string) => Promise<boolean>) | null;
  /** Resolves alike whether the user sent the file or cancelled. */
  share(file: ExportedFile, mimeType: string): Promise<void>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("No entry point has provided the services");
  return services;
}
