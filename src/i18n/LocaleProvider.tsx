import { createContext, type ReactNode, useContext } from "react";
import { I18nextProvider } from "react-i18next";

import type { Locale } from "./locale";

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ locale, children }: { locale: Locale; children: ReactNode }) {
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

/** Texts and formatters. `useTranslation` costs more to mount, so it is only for what opens seldom. */
export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error("No locale has been provided");
  return locale;
}
