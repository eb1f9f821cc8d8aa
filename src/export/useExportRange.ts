import { useMemo, useState } from "react";

import { type DayRange, daysEndingOn } from "../diary/ranges";
import type { Settings } from "../diary/settings";
import { useHandedRange } from "../report/exportRoute";
import { usePresent } from "../services/Present";
import { useDiarySpan } from "../store/useDiarySpan";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { useSettings } from "../store/usePreferences";

export type RangeChoice = Settings["lastExportRangeDays"] | "custom" | "all";

/** The range to export. The last 3 or 7 days is remembered, and Custom starts from Chart's range. */
export function useExportRange() {
  const { today } = usePresent();
  const { lastExportRangeDays } = useSettings();
  const span = useDiarySpan();
  const write = useDiaryWrite();
  const [choice, setChoice] = useState<RangeChoice>(lastExportRangeDays);
  const handed = useHandedRange();
  const [custom, setCustom] = useState(handed ?? daysEndingOn(today, 1));

  function rangeOfChoice(): DayRange {
    if (choice === "custom") return custom;
    if (choice === "all") return span ?? daysEndingOn(today, 1);
    return daysEndingOn(today, choice);
  }

  function choose(chosen: RangeChoice) {
    setChoice(chosen);
    if (typeof chosen === "number" && chosen !== lastExportRangeDays) {
      write((diary) => diary.savePreferences({ settings: { lastExportRangeDays: chosen } }));
    }
  }

  const { first, last } = rangeOfChoice();
  const range = useMemo(() => ({ first, last }), [first, last]);

  return { choice, range, choose, setCustom };
}

export type ExportRange = ReturnType<typeof useExportRange>;
