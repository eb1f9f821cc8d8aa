import { asLanguage, type Language } from "../diary/settings";

/** The phone's preferred languages as tags, best first, and the two-letter code of its region. */
export type PhoneLocale = { languages: string[]; region: string | null };

/** The words, and whose way of writing numbers and dates goes with them. */
export type Conventions = { language: Language; numberTag: string; isMonthFirst: boolean };

/** Where English says January 7. */
const MONTH_FIRST_REGIONS = ["US", "CA", "PH", "PR"];

/**
 * Numbers are written as the phone's region writes the language. But a language chosen over the
 * phone's writes them its own way, for a reader who may take 1,050 for a little over one.
 */
export function conventionsOf(
  { languages, region }: PhoneLocale,
  chosen: Language | null,
): Conventions {
  const codes = languages.map((tag) => tag.split(/[-_]/)[0]);
  const known = chosen ?? codes.map(asLanguage).find(Boolean);
  const language = known ?? "en";
  const isForeign = chosen !== null && chosen !== codes[0];
  // English stands in for the words of a language that Rill lacks, but not for its numbers.
  const writtenAs = known ?? codes[0] ?? language;

  return {
    language,
    numberTag: region && !isForeign ? `${writtenAs}-${region}` : writtenAs,
    isMonthFirst: language === "en" && MONTH_FIRST_REGIONS.includes(region ?? ""),
  };
}
