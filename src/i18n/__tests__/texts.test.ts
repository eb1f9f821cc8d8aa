import en from "../en.json";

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
