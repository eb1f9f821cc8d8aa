import { captureRef } from "react-native-view-shot";

import { version } from "../package.json";
import type { DiaryStorage } from "../src/db/diaryStorage";
import type { ExportedFile, PickedFile, Services } from "../src/services/services";
import { PickerSheet } from "../src/ui/sheet/PickerSheet";
import { openSheet } from "../src/ui/sheet/sheets";

import { DateTimeInput } from "./DateTimeInput";

/** Each file's parts, by its address. */
const textFiles = new Map<string, string[]>();

/** The nearest thing that a browser has to each of the phone's services. */
export const previewServices: Omit<Services, keyof DiaryStorage> = {
  appVersion: version,
  clock: {
    now: () => Date.now(),
    zone: (instant) => 0 - Math.round(new Date(instant).getTimezoneOffset()),
    style: () =>
      new Intl.DateTimeFormat([], { hour: "numeric" }).resolvedOptions().hour12 ? 12 : 24,
  },
  newId: () => crypto.randomUUID(),
  phoneLocale: () => ({
    languages: [...navigator.languages],
    region: new Intl.Locale(navigator.language).region ?? null,
  }),
  reportError: (error) => console.error(error),

  // A browser has no haptics or splash, and its downloads are the user's own.
  hapticTap() {},
  hideSplash() {},
  removeExportedFiles() {},

  pickDateTime: (request) =>
    openSheet(
      <PickerSheet title={request.title} initial={request.value} onDone={request.onPick}>
        {(value, onPick) => <DateTimeInput {...request} value={value} onPick={onPick} />}
      </PickerSheet>,
    ),

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.onchange = input.oncancel = () => resolve(picked(input.files?.[0]));
      input.click();
    }),

  createFile: async (name) => inMemory(name, ""),
  appendText: async ({ uri }, text) => void textFiles.get(uri)?.push(text),
  removeFile: ({ uri }) => void textFiles.delete(uri),

  async capturePng(name, view, pixels) {
    // The browser capture copies the whole document first, and takes seconds over the icons.
    for (const icon of document.querySelectorAll("svg[viewBox]")) {
      icon.setAttribute("data-html2canvas-ignore", "");
    }
    return { name, uri: await captureRef(view, { result: "data-uri", ...pixels }) };
  },

  printPdf: async (name, html) => inMemory(name.replace(/\.pdf$/, ".html"), html),

  share: async (file) => download(file),

  async saveToFolder(file) {
    download(file);
    return true;
  },
};

function download({ uri, name }: ExportedFile): void {
  const parts = textFiles.get(uri);
  const href = parts ? URL.createObjectURL(new Blob(parts)) : uri;
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

function inMemory(name: string, text: string): ExportedFile {
  const uri = crypto.randomUUID();
  textFiles.set(uri, [text]);
  return { name, uri };
}

function picked(file: File | undefined): PickedFile | null {
  if (!file) return null;
  return {
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    discard() {},
  };
}
