import { useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import type { Limits } from "../diary/limits";
import { useLocale } from "../i18n/LocaleProvider";
import { useSettings } from "../store/usePreferences";

import { type Amount, amountInMl, prefilledAmount } from "./amount";
import { limitError } from "./amountText";

export type AmountStore = StoreApi<Amount>;

/** A sheet's running amount. It lives in a store so that a key redraws the display line alone. */
export function useAmount(volumeMl: number | null, limits: Limits) {
  const locale = useLocale();
  const { volumeUnit } = useSettings();
  const [store] = useState(() => createStore(() => prefilledAmount(volumeMl, volumeUnit, limits)));

  return {
    store,
    isTouched: () => store.getState() !== store.getInitialState(),
    error: useStore(store, (amount) => limitError(locale, amount)),
    readMl: () => amountInMl(store.getState()),
  };
}
