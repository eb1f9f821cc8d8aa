import { printToFileAsync } from "expo-print";

import type { ExportedFile, Size } from "../services/services";

import { createExport } from "./exportedFiles";
import { withDeadline } from "./withDeadline";

/** iOS never answers if its web process is killed. The longest PDF has a few hundred pages. */
const DEADLINE_MS = 90_000;

/** expo-print's own file has a random name, and Android may refuse to share it, so we write ours. */
export async function printPdf(
  name: string,
  html: string,
  pagePoints: Size,
): Promise<ExportedFile> {
  const printing = printToFileAsync({ html, ...pagePoints, base64: true, textZoom: 100 });
  const { base64 } = await withDeadline(DEADLINE_MS, printing);
  if (!base64) throw new Error("expo-print gave no content");
  return createExport(name, (file) => file.write(base64, { encoding: "base64" }));
}
