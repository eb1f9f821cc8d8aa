import { useCallback, useEffect, useRef, useState } from "react";
import type { View } from "react-native";

import type { RangeReport } from "../../report/readRange";
import { type ExportedFile, useServices } from "../../services/services";
import { nextPaint } from "../../ui/nextPaint";
import { exportFileName } from "../fileName";

import { IMAGE_PIXELS, SummaryPage } from "./SummaryPage";

/** A null file means that the capture failed. */
type Outcome = { report: RangeReport; file: ExportedFile | null };

/** Captures a report as a PNG. The caller must mount `page`, out of sight but on the screen. */
export function useSummaryImage(report: RangeReport) {
  const { capturePng } = useServices();
  const view = useRef<View>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const [lastOutcome, setLastOutcome] = useState<Outcome | null>(null);
  const outcome = lastOutcome?.report === report ? lastOutcome : null;

  useEffect(() => {
    if (!isDrawn || outcome) return;
    let isWanted = true;

    async function capture() {
      // The chart settles in steps: its axes, then its width, then its line.
      await nextPaint();
      await nextPaint();
      if (!isWanted || !view.current) return;
      const name = exportFileName(report.range, "png");
      const file = await capturePng(name, view.current, IMAGE_PIXELS).catch(() => null);
      if (isWanted) setLastOutcome({ report, file });
    }

    void capture();
    return () => {
      isWanted = false;
    };
  }, [capturePng, isDrawn, outcome, report]);

  const onDrawn = useCallback(() => setIsDrawn(true), []);

  return {
    page: <SummaryPage ref={view} report={report} onDrawn={onDrawn} />,
    file: outcome?.file ?? null,
    hasFailed: outcome?.file === null,
    retry: () => setLastOutcome(null),
  };
}

export type SummaryImage = ReturnType<typeof useSummaryImage>;
