import { Directory, File } from "expo-file-system";

import type { ExportedFile } from "../services/services";

/** The system's folder picker grants the folder, so this needs no permission. */
export async function saveToFolder(
  { uri, name }: ExportedFile,
  mimeType: string,
): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;

  const bytes = await new File(uri).bytes();
  const copy = folder.createFile(name, mimeType);
  try {
    await copy.write(bytes);
  } catch (error) {
    // Half a file would pass for a backup until the day it is needed.
    copy.delete();
    throw error;
  }
  return true;
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED") {
      return null;
    }
    throw error;
  }
}
