import { readdirSync, readFileSync } from "node:fs";

import { day } from "../../../test/entries";
import { flatTexts, localeOf } from "../../../test/texts";
import { URGENCIES } from "../../diary/entry";
import { LANGUAGE_CODES } from "../../diary/settings";
import { LANGUAGES } from "../languages";
import en from "../locales/en.json";

test("no text judges a figure", () => {
  expect(JSON.stringify(en)).not.toMatch(/\b(nocturia|(ab)?normal|high|low|score)\b/i);
});

test("the tests run on the polyfill, since Hermes has no Intl.PluralRules", () => {
  expect(String(Intl.PluralRules)).not.toContain("[native code]");
});

test.each([
  ["en", ["1 void", "2 voids", "5 voids"]],
  ["pl", ["1 mikcja", "2 mikcje", "5 mikcji"]],
  ["ja", ["排尿1回", "排尿2回", "排尿5回"]],
])("counts in %s have their plurals", (language, texts) => {
  expect([1, 2, 5].map((count) => localeOf(language).t("counts.voids", { count }))).toEqual(texts);
});

const PLURAL = /_(one|few|many|other)$/;
const textsOf = (language) => flatTexts(LANGUAGES[language].load()[0]);
const placeholdersIn = (text) => [...new Set(text.match(/{{.+?}}/g))].sort();

describe.each(LANGUAGE_CODES)("%s", (language) => {
  const texts = textsOf(language);
  const inEnglish = textsOf("en");

  test("has English's keys, with its own plural forms", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const expected = Object.keys(inEnglish).flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );

    expect(new Set(Object.keys(texts))).toEqual(new Set(expected));
  });

  test("has English's placeholders", () => {
    // A singular may spell out its count where English's leaves it unsaid.
    const models = (key) =>
      [inEnglish[key], inEnglish[key.replace(PLURAL, "_other")]].filter(Boolean);
    const differs = ([key, text]) =>
      !models(key).some((model) => placeholdersIn(model).join() === placeholdersIn(text).join());

    expect(Object.entries(texts).filter(differs)).toEqual([]);
  });

  test.each(Object.keys(en.dates.patterns))("formats the pattern %s in Latin digits", (pattern) => {
    expect(localeOf(language).formatDay(day("2027-01-07"), pattern)).toMatch(/\d/);
  });

  test("explains each urgency on the summary in the app's own word", () => {
    for (const level of URGENCIES) {
      expect(texts["summary.urgencyKey"]).toContain(texts[`entry.urgencies.${level}`]);
    }
  });
});

test("every text is used", () => {
  const source = readdirSync("src", { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes("__tests__"))
    .map((file) => readFileSync(`src/${file}`, "utf8"))
    .join("\n");
  // A key in the source may have holes, as `entry.kinds.${kind}` has.
  const asked = [...source.matchAll(/["`](\w+\.[\w.${}()]+)["`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{.+?\}/g, "\\w+")}(_one|_other)?$`),
  );

  // These are not asked for by key: app.config.ts takes the first, and the date formatters the second.
  const keys = Object.keys(flatTexts(en)).filter((key) => !/^(system|dates.patterns)\./.test(key));

  expect(keys.filter((key) => !asked.some((pattern) => pattern.test(key)))).toEqual([]);
});
