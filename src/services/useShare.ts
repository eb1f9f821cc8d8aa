import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { t } from "../i18n/t";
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

/** Makes a file and opens the share sheet on it, one at a time. A failure offers Retry. */
export function useShare() {
  const services = useServices();
  const toast = useToast();
  const [preparing, setPreparing] = useState<Format | null>(null);
  const isSharing = useRef(false);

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

  async function share(format: Format, create: () => Promise<ExportedFile>): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    dismissToast("share");
    setPreparing(format);

    let file: ExportedFile | undefined;
    try {
      await nextPaint();
      file = await create();
      setPreparing(null);
      await services.share(file, MIME_TYPES[format]);
    } catch (error) {
      services.reportError(error);
      setPreparing(null);
      toast.showError({
        key: "share",
        message: file ? t("export.shareFailed") : t(`export.failed.${format}`),
        retry: () => void share(format, create),
      });
    }
    isSharing.current = false;
  }

  return { share, preparing };
}
