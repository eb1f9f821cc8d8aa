import { readdirSync, readFileSync } from "node:fs";

import { flatTexts } from "../../../test/texts";
import en from "../locales/en.json";

test("no text judges a figure", () => {
  expect(JSON.stringify(en)).not.toMatch(/\b(nocturia|(ab)?normal|high|low|score)\b/i);
});

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  delete Intl.PluralRules;
  const { t } = jest.requireActual("../t");

  expect([0, 1, 1200].map((count) => t("counts.voids", { count }))).toEqual([
    "0 voids",
    "1 void",
    "1,200 voids",
  ]);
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

  // The system shows these, and app.config.ts hands them to it.
  const keys = Object.keys(flatTexts(en)).filter((key) => !key.startsWith("system."));

  expect(keys.filter((key) => !asked.some((pattern) => pattern.test(key)))).toEqual([]);
});
