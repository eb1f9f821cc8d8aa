import type { Language } from "../src/diary/settings";
import { createLocale, type Locale } from "../src/i18n/locale";

type Texts = { [name: string]: string | Texts };

/** A language's texts by their whole keys: "actions.save". */
export function flatTexts(texts: Texts, prefix = ""): Record<string, string> {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([name, text]) =>
      typeof text === "string"
        ? [[prefix + name, text]]
        : Object.entries(flatTexts(text, `${prefix}${name}.`)),
    ),
  );
}

export function localeOf(language: Language): Locale {
  return createLocale({ language, numberTag: language, isMonthFirst: false });
}

export const english = localeOf("en");
