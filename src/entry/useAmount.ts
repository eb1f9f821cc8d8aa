import { useState } from "react";
import { createStore, useStore } from "zustand";

import { amountInMl, brokenLimit, prefilledAmount } from "./amount";
import type { Limits } from "../diary/limits";
import { useSettings } from "../services/useDiaryRead";

/** A sheet's running amount. It lives in a store so that a key redraws the display line alone. */
export function useAmount(volumeMl: number | null, limits: Limits) {
  const { volumeUnit } = useSettings();
  const [store] = useState(() => createStore(() => prefilledAmount(volumeMl, volumeUnit)));

  return {
    store,
    limits,
    isBlank: useStore(store, (amount) => amount.text === ""),
    isOutOfLimits: useStore(store, (amount) => brokenLimit(amount, limits) !== null),
    readMl: () => amountInMl(store.getState()),
  };
}

export type AmountState = ReturnType<typeof useAmount>;
