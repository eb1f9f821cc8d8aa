import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { isDamage } from "../db/damage";
import { useLocale } from "../i18n/LocaleProvider";
import { type ExportedFile, useServices } from "../services/services";
import { useToast } from "../services/useToast";
import { nextPaint } from "../ui/nextPaint";
import { dismissToast } from "../ui/toast/toasts";

import { useReportFailure } from "./repair/useReportFailure";

const MIME_TYPES = {
  png: "image/png",
  csv: "text/csv",
  pdf: "application/pdf",
  json: "application/json",
};

type Format = keyof typeof MIME_TYPES;

/** Where a file goes, and what the user is told if it does not get there. */
export type Destination = {
  send(file: ExportedFile, mimeType: string): Promise<void>;
  failure: string;
};

/** Makes a file and hands it on, by default to the share sheet, one at a time. A failure offers Retry. */
export function useShare() {
  const { t } = useLocale();
  const services = useServices();
  const toast = useToast();
  const [preparing, setPreparing] = useState<Format | null>(null);
  const reportFailure = useReportFailure();
  const running = useRef<AbortController | null>(null);
  const shareSheet: Destination = { send: services.share, failure: t("export.shareFailed") };

  // Leaving the screen ends the job and its Retry, which would share what is no longer shown.
  // It lifts the guard too, since iOS never answers if it declines to show the sheet.
  useFocusEffect(
    useCallback(
      () => () => {
        running.current?.abort();
        running.current = null;
        dismissToast("share");
      },
      [],
    ),
  );

  /** `create` gives null if there is no file and it has told the user why. */
  async function share(
    format: Format,
    create: (signal: AbortSignal) => Promise<ExportedFile | null>,
    destination = shareSheet,
  ): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    dismissToast("share");
    setPreparing(format);

    let file: ExportedFile | null = null;
    try {
      await nextPaint();
      file = await create(signal);
      setPreparing(null);
      if (file && !signal.aborted) await destination.send(file, MIME_TYPES[format]);
    } catch (error) {
      reportFailure(error);
      setPreparing(null);
      if (!signal.aborted && !isDamage(error)) {
        toast.showError({
          key: "share",
          message: file ? destination.failure : t(`export.failed.${format}`),
          retry: () => void share(format, create, destination),
        });
      }
    }
    if (!signal.aborted) running.current = null;
  }

  return { share, preparing };
}
