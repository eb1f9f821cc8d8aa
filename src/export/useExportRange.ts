import { useMemo, useState } from "react";

import { localTimeOf } from "../diary/localTime";
import { type DayRange, daysEndingOn } from "../diary/ranges";
import { useHandedRange } from "../report/exportRoute";
import { presentMoment, usePresent } from "../services/Present";
import { useServices } from "../services/services";
import { useDiaryRevision } from "../store/useDiaryRevision";
import { useDiaryWrite } from "../store/useDiaryWrite";

import { openingSelection, type RangeChoice, readShortDiary } from "./openingRange";
import { useOwnDates } from "./ownDates";

/** The range to export, and the ways to change it. */
export function useExportRange() {
  const diary = useDiaryRevision();
  const { clock } = useServices();
  const { today } = usePresent();
  const { writeSettings } = useDiaryWrite();
  const fromChart = useHandedRange();
  const { ownDates, keepOwnDates } = useOwnDates(fromChart);
  const [shortDiary] = useState(() => readShortDiary(diary, localTimeOf(presentMoment(clock))));
  const [{ choice, custom }, select] = useState(() =>
    openingSelection(diary, { today, fromChart, ownDates, shortDiary }),
  );

  const span = useMemo(() => (choice === "all" ? diary.span() : null), [diary, choice]);

  function rangeOfChoice(): DayRange {
    if (choice === "custom") return custom;
    if (choice === "all") return span ?? daysEndingOn(today, 1);
    return daysEndingOn(today, choice);
  }

  function choose(chosen: RangeChoice, dates = custom) {
    select({ choice: chosen, custom: dates });
    keepOwnDates(chosen === "custom" ? dates : null);
    if (typeof chosen === "number" && chosen !== diary.settings().lastExportRangeDays) {
      writeSettings({ lastExportRangeDays: chosen });
    }
  }

  const { first, last } = rangeOfChoice();
  const range = useMemo(() => ({ first, last }), [first, last]);

  return {
    choice,
    range,
    shortDiary,
    choose,
    setCustom: (dates: DayRange) => choose("custom", dates),
  };
}

export type ExportRange = ReturnType<typeof useExportRange>;
