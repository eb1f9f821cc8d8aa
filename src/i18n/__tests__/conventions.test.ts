import { day, days } from "../../../test/entries";
import { conventionsOf } from "../conventions";
import { createLocale } from "../locale";

const phoneIn = (...languages) => ({ languages, region: languages[0].split("-").at(-1) });
const localeOn = (tag, chosen = null) => createLocale(conventionsOf(phoneIn(tag), chosen));

test.each([
  [["de-AT"], "de"],
  [["pt-PT"], "pt"],
  [["zh-Hant-TW"], "zh"],
  [["sv-SE", "fr-CA", "de-DE"], "fr"],
  [["sv-SE", "fil-PH"], "en"],
])("a phone in %j gets %s", (tags, language) => {
  expect(conventionsOf(phoneIn(...tags), null).language).toBe(language);
});

test.each([
  ["en-GB", "10,050", "8.7"],
  ["de-DE", "10.050", "8,7"],
  ["es-MX", "10,050", "8.7"],
  ["fr-FR", "10\u00A0050", "8,7"],
  ["sv-SE", "10\u00A0050", "8,7"],
  ["ar-EG", "10,050", "8.7"],
])("a phone in %s writes %s and %s", (tag, whole, rate) => {
  const { formatNumber, formatRate } = localeOn(tag);

  expect([formatNumber(10_050), formatRate(8.7)]).toEqual([whole, rate]);
});

test("a phone's second language brings its own numbers", () => {
  const { formatNumber } = createLocale(conventionsOf(phoneIn("th-DE", "de-DE"), null));

  expect(formatNumber(1050)).toBe("1.050");
});

test("a count inside a text is grouped the same way", () => {
  expect(localeOn("sv-SE").t("counts.voids", { count: 1200 })).toBe("1\u00A0200 voids");
});

test.each([
  ["en-US", "de", "1.050"],
  ["de-DE", "en", "1,050"],
  ["vi-US", "en", "1,050"],
])("on a phone in %s, %s writes its own numbers", (tag, chosen, text) => {
  expect(localeOn(tag, chosen).formatNumber(1050)).toBe(text);
});

test.each([
  ["en-GB", null, "Thursday 7 January", "4–7 January 2027"],
  ["en-US", null, "Thursday, January 7", "January 4–7, 2027"],
  ["es-US", "en", "Thursday, January 7", "January 4–7, 2027"],
  ["de-DE", null, "Donnerstag, 7. Januar", "4.–7. Januar 2027"],
])("on a phone in %s, with %s chosen, dates read %s and %s", (tag, chosen, date, range) => {
  const { formatDay, formatRange } = localeOn(tag, chosen);

  expect(formatDay(day("2027-01-07"), "weekday")).toBe(date);
  expect(formatRange(days("2027-01-04", "2027-01-07"))).toBe(range);
});
