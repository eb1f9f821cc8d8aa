import { useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import type { Limits } from "../diary/limits";
import { useSettings } from "../store/usePreferences";

import { type Amount, amountInMl, brokenLimit, prefilledAmount } from "./amount";

export type AmountStore = StoreApi<Amount>;

/** A sheet's running amount. It lives in a store so that a key redraws the display line alone. */
export function useAmount(volumeMl: number | null, limits: Limits) {
  const { volumeUnit } = useSettings();
  const [store] = useState(() => createStore(() => prefilledAmount(volumeMl, volumeUnit, limits)));

  return {
    store,
    isBlank: useStore(store, (amount) => amount.text === ""),
    isOutOfLimits: useStore(store, (amount) => brokenLimit(amount) !== null),
    readMl: () => amountInMl(store.getState()),
  };
}
