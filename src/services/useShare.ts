import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { nextPaint } from "../ui/nextPaint";
import { dismissToast } from "../ui/toast/toasts";

import { type ExportedFile, useServices } from "./services";
import { useToast } from "./useToast";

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
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const [preparing, setPreparing] = useState<Format | null>(null);
  const isSharing = useRef(false);
  const shareSheet: Destination = { send: services.share, failure: t("export.shareFailed") };

  // iOS never answers if it declines to show the sheet, so leaving the screen lifts the guard.
  // A failure's Retry goes too, since it would share what is no longer shown.
  useFocusEffect(
    useCallback(
      () => () => {
        isSharing.current = false;
        dismissToast("share");
      },
      [],
    ),
  );

  /** `create` gives null if there is no file and it has told the user why. */
  async function share(
    format: Format,
    create: () => Promise<ExportedFile | null>,
    destination = shareSheet,
  ): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    dismissToast("share");
    setPreparing(format);

    let file: ExportedFile | null = null;
    try {
      await nextPaint();
      file = await create();
      setPreparing(null);
      if (file) await destination.send(file, MIME_TYPES[format]);
    } catch (error) {
      services.reportError(error);
      setPreparing(null);
      toast.showError({
        key: "share",
        message: file ? destination.failure : t(`export.failed.${format}`),
        retry: () => void share(format, create, destination),
      });
    }
    isSharing.current = false;
  }

  return { share, preparing };
}
