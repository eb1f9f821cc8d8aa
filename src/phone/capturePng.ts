import { File } from "expo-file-system";
import { PixelRatio, Platform, type View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import type { ExportedFile, Size } from "../services/services";
import { nextPaint } from "../ui/nextPaint";

import { createExport } from "./exportedFiles";
import { withDeadline } from "./withDeadline";

/** Android can drop a capture without a word. */
const DEADLINE_MS = 15_000;

const PNG_FILE = { format: "png", result: "tmpfile" } as const;

export function capturePng(name: string, view: View, pixels: Size): Promise<ExportedFile> {
  return withDeadline(DEADLINE_MS, captureIntoCache(name, view, pixels));
}

async function captureIntoCache(name: string, view: View, pixels: Size): Promise<ExportedFile> {
  // Layout is reported before the phone has mounted the native views.
  await nextPaint();
  const captured = await (Platform.OS === "ios"
    ? captureOnIos(view, pixels)
    : captureRef(view, { ...PNG_FILE, ...pixels }));
  try {
    // iOS gives a bare path.
    const uri = captured.startsWith("file://") ? captured : `file://${captured}`;
    return await createExport(name, (file) => new File(uri).copy(file));
  } finally {
    releaseCapture(captured);
  }
}

/** iOS takes the size in points, and has a second way to draw a view when the first refuses. */
async function captureOnIos(view: View, pixels: Size): Promise<string> {
  const density = PixelRatio.get();
  const options = { ...PNG_FILE, width: pixels.width / density, height: pixels.height / density };
  try {
    return await captureRef(view, options);
  } catch {
    return captureRef(view, { ...options, useRenderInContext: true });
  }
}
