import { toIsoDate } from "../diary/localTime";
import type { DayRange } from "../diary/ranges";

export function exportFileName(
  { first, last }: DayRange,
  extension: "csv" | "pdf" | "png",
): string {
  return `bladder-diary-${toIsoDate(first)}-to-${toIsoDate(last)}.${extension}`;
}
