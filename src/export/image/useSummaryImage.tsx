import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { dayOf } from "../../diary/localTime";
import type { Locale } from "../../i18n/locale";
import { LocaleProvider } from "../../i18n/LocaleProvider";
import { usePresentMinute } from "../../services/Present";
import { type ExportedFile, useServices } from "../../services/services";
import type { Summary } from "../summary/summary";

import { IMAGE_PIXELS, SummaryPage } from "./SummaryPage";

/** A null file means that the capture failed. */
type Outcome = { key: string; file: ExportedFile | null };

/** Captures a summary as a PNG. The caller must mount `page`, out of sight but on the screen. */
export function useSummaryImage(locale: Locale, summary: Summary, fileName: string) {
  const [attempt, setAttempt] = useState(0);
  const [lastOutcome, setLastOutcome] = useState<Outcome | null>(null);
  const content = useMemo(() => JSON.stringify(summary), [summary]);
  // Exports are removed when they are a day old, so an image serves for no longer.
  const utcDay = dayOf(usePresentMinute().occurredAt);
  // Another key is another page, whose first layout says that it is ready.
  const key = `${attempt} ${utcDay} ${content}`;
  const outcome = lastOutcome?.key === key ? lastOutcome : null;

  return {
    page: (
      <LocaleProvider locale={locale}>
        <CapturedPage
          key={key}
          summary={summary}
          fileName={fileName}
          onCaptured={(file) => setLastOutcome({ key, file })}
        />
      </LocaleProvider>
    ),
    content,
    file: outcome?.file ?? null,
    hasFailed: outcome?.file === null,
    retry: () => setAttempt(attempt + 1),
  };
}

export type SummaryImage = ReturnType<typeof useSummaryImage>;

type Props = {
  summary: Summary;
  fileName: string;
  onCaptured: (file: ExportedFile | null) => void;
};

function CapturedPage({ summary, fileName, onCaptured }: Props) {
  const { capturePng, reportError } = useServices();
  const view = useRef<View>(null);

  async function capture() {
    if (!view.current) return;
    const [result] = await Promise.allSettled([capturePng(fileName, view.current, IMAGE_PIXELS)]);
    // Another page may have taken this one's place meanwhile.
    if (!view.current) return;
    if (result.status === "rejected") reportError(result.reason);
    onCaptured(result.status === "fulfilled" ? result.value : null);
  }

  return <SummaryPage ref={view} summary={summary} onLayout={() => void capture()} />;
}
