import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";

import type { Language } from "../diary/settings";
import { conventionsOf, type PhoneLocale } from "../i18n/conventions";
import { createLocale, type Locale } from "../i18n/locale";

import { useServices } from "./services";

/** The locale of a chosen language or, with none, of the phone's. */
export function useLocaleFor(chosen: Language | null): Locale {
  const { language, numberTag, isMonthFirst } = conventionsOf(usePhoneLocale(), chosen);
  return useMemo(
    () => createLocale({ language, numberTag, isMonthFirst }),
    [language, numberTag, isMonthFirst],
  );
}

/** Read again on each return to the app, which Android does not restart for a new language. */
export function usePhoneLocale(): PhoneLocale {
  const { phoneLocale } = useServices();
  const [phone, setPhone] = useState(phoneLocale);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => setPhone(phoneLocale()));
    return () => subscription.remove();
  }, [phoneLocale]);

  return phone;
}
