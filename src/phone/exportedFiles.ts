import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { ExportedFile } from "../services/services";

import { clock } from "./clock";

const EXPORTS_FOLDER = "exports";

/** Where expo-print and expo-document-picker leave copies of their own. */
const LIBRARY_FOLDERS = ["Print", "DocumentPicker"];

/**
 * Makes a file in the cache, in a folder of its own that is named for the time. Nothing is ever
 * overwritten, since a mail app may read its attachment long after it was shared.
 */
export async function createExport(
  name: string,
  fill: (file: File) => void | Promise<void>,
): Promise<ExportedFile> {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER, `${clock.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  await fill(file);
  return { uri: file.uri, name };
}

export function createFile(name: string): Promise<ExportedFile> {
  return createExport(name, (file) => file.create());
}

export async function appendText({ uri }: ExportedFile, text: string): Promise<void> {
  // On a full disk a handle throws, where `File.write` can crash iOS and fall short on Android.
  const handle = new File(uri).open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export function removeFile({ uri }: ExportedFile): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function removeExportedFiles(before: number): void {
  const exports = listCache(EXPORTS_FOLDER).filter(({ name }) => parseInt(name, 10) < before);
  const leftovers = LIBRARY_FOLDERS.flatMap(listCache).filter(
    (copy) => copy instanceof File && (copy.lastModified ?? 0) < before,
  );

  for (const expired of [...exports, ...leftovers]) expired.delete();
}

function listCache(name: string) {
  const folder = new Directory(Paths.cache, name);
  return folder.exists ? folder.list() : [];
}
