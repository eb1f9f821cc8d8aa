import { asLanguage, type Language } from "../diary/settings";

/** The phone's preferred languages as tags, best first, and the two-letter code of its region. */
export type PhoneLocale = { languages: string[]; region: string | null };

/** The words, and whose way of writing numbers and dates goes with them. */
export type Conventions = { language: Language; numberTag: string; isMonthFirst: boolean };

/** Where English says January 7. */
const MONTH_FIRST_REGIONS = ["US", "CA", "PH", "PR"];

/**
 * The phone's own language writes numbers as the phone's region does. Any other writes them its own
 * way, since it is for someone who may take 1,050 for a little over one.
 */
export function conventionsOf(
  { languages, region }: PhoneLocale,
  chosen: Language | null,
): Conventions {
  const codes = languages.map((tag) => tag.split(/[-_]/)[0]);
  const ofPhone = codes.map(asLanguage).find(Boolean) ?? "en";
  const language = chosen ?? ofPhone;

  return {
    language,
    numberTag:
      language === ofPhone ? [codes[0] ?? language, region].filter(Boolean).join("-") : language,
    isMonthFirst: language === "en" && MONTH_FIRST_REGIONS.includes(region ?? ""),
  };
}
