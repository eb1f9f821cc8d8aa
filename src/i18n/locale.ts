// Hermes has no Intl.PluralRules, and without it i18next gets Polish and Japanese wrong.
import "intl-pluralrules";

import { createInstance } from "i18next";

import type { Conventions } from "./conventions";
import { dateFormatters, MONTH_FIRST } from "./dates";
import { LANGUAGES, type Texts } from "./languages";
import { numberFormatters } from "./numbers";
import { volumeFormatters } from "./volumes";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

/** One language's texts and formatters. The app has one, and an exported page can have another. */
export type Locale = ReturnType<typeof createLocale>;

export function createLocale({ language, numberTag, isMonthFirst }: Conventions) {
  const [texts, dateNames] = LANGUAGES[language].load();
  const patterns = isMonthFirst
    ? { ...texts.dates.patterns, ...MONTH_FIRST }
    : texts.dates.patterns;
  const numbers = numberFormatters(numberTag);

  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: texts } },
    // React and the PDF's `html` tag each escape what they show.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add("number", numbers.formatNumber);
  const { t } = i18n;

  return {
    language,
    i18n,
    t,
    ...numbers,
    ...dateFormatters(t, patterns, dateNames),
    ...volumeFormatters(t, numbers.formatNumber),
  };
}
