import { screen } from "@testing-library/react-native";

import { markedNights } from "../../dev/samples/markedNights";
import { addEntries } from "../../dev/samples/samples";
import { summaryTexts } from "../../test/chart";
import { aDrink, ALL_TIME, NOW, voidAt } from "../../test/entries";
import { aFile } from "../../test/fakeServices";
import { toCsv, writeBackup } from "../../test/files";
import { memoryRepository } from "../../test/memoryRepository";
import { renderApp } from "../../test/renderApp";
import { localeOf } from "../../test/texts";
import { control, returnAt, tap, type, waitAMoment } from "../../test/user";
import { LANGUAGE_CODES } from "../diary/settings";

const german = localeOf("de").t;
const spanish = localeOf("es").t;

const phoneIn = (tag) => ({ languages: [tag], region: tag.slice(-2) });
const renderIn = (tag, options) =>
  renderApp({
    prepare: ({ phoneLocale }) => phoneLocale.mockReturnValue(phoneIn(tag)),
    ...options,
  });
const startingWith = (text) => new RegExp(`^${text}`);

test("a German phone has German words and numbers", async () => {
  await renderIn("de-DE", { entries: [aDrink({ volumeMl: 1050 })] });

  expect(screen.getByText("Donnerstag, 7. Januar")).toBeOnTheScreen();
  expect(screen.getByText("1.050 ml")).toBeOnTheScreen();
});

test("a language chosen in Settings shows at once, on the tabs too", async () => {
  await renderApp({ route: "/settings" });

  await tap(/^Language/, "Deutsch");

  expect(control(german("tabs.history"))).toBeOnTheScreen();
});

test("a change of the phone's language shows on return to the app", async () => {
  const { services } = await renderApp();

  services.phoneLocale.mockReturnValue(phoneIn("de-DE"));
  await returnAt(NOW);

  expect(control(german("tabs.history"))).toBeOnTheScreen();
});

test("a backup is refused in the language of the moment", async () => {
  const { services } = await renderApp({ route: "/settings" });
  services.pickFile.mockResolvedValue(aFile('{"format":"rill-backup","version":2}'));

  await tap(/^Language/, "Deutsch", startingWith(german("backup.restore")));
  await waitAMoment();

  expect(screen.getByText(new RegExp(german("backup.reasons.missing")))).toBeOnTheScreen();
});

describe("a Spanish speaker who chooses English pages", () => {
  async function exportInEnglish() {
    const app = await renderIn("es-ES", { route: "/history", entries: markedNights(NOW) });
    await tap(spanish("actions.export"), startingWith(spanish("language.ofPages")), "English");
    await tap(spanish("actions.back"), spanish("actions.export"));
    return app;
  }

  test("gets an image with English words and numbers, on its axes too", async () => {
    await exportInEnglish();

    expect(summaryTexts()).toEqual(
      expect.arrayContaining(["Per 24 hours", "8.7", "1,007 mL", "0.8"]),
    );
  });

  test("gets an English PDF", async () => {
    const { shared } = await exportInEnglish();

    await tap(spanish("export.sharePdf"));
    await waitAMoment();

    expect(shared[0].text).toMatch(/lang="en".+1,007 mL.+Monday 4 January 2027/s);
  });
});

test("the CSV and the backup are the same in every language", () => {
  const filesIn = (language) => {
    const diary = memoryRepository();
    addEntries(diary, markedNights(NOW));
    diary.savePreferences({ settings: { language, pageLanguage: language } });
    return [toCsv(diary.entriesIn(ALL_TIME)), writeBackup(diary)];
  };

  expect(filesIn("de")).toEqual(filesIn(null));
});

test("the keypad has the region's decimal sign", async () => {
  const { stored } = await renderIn("sv-SE", { settings: { volumeUnit: "floz" } });

  await tap("Drink", "8", "Decimal point", "5");
  expect(control("Decimal point")).toHaveTextContent(",");
  expect(screen.getByText("8,5")).toBeOnTheScreen();

  await tap("Save");
  expect(stored()[0].volumeMl).toBe(251);
});

test("in the US, the notice offers ounces", async () => {
  await renderIn("en-US", { settings: { disclaimerAccepted: false } });

  await tap("US fl oz", "Got it", "Drink");

  expect(control("Add 8 fl oz")).toBeOnTheScreen();
});

test("elsewhere, the notice does not", async () => {
  await renderApp({ settings: { disclaimerAccepted: false } });

  expect(screen.queryByText("US fl oz")).toBeNull();
});

test("capitals follow Turkish rules in Turkish", async () => {
  await renderIn("tr-TR", { route: "/history", entries: [voidAt("4 09:00")] });

  await tap(localeOf("tr").t("tabs.settings"));

  expect(screen.getByText(/^BİRİM/)).toBeOnTheScreen();
});

test.each(LANGUAGE_CODES)(
  "in %s, the word in small letters confirms Delete all",
  async (language) => {
    const { t } = localeOf(language);
    await renderApp({ route: "/settings", settings: { language } });

    await tap(startingWith(t("settings.deleteAll")));
    const word = t("settings.deleteAllWord");
    type(t("settings.deleteAllPrompt", { word }), word.toLocaleLowerCase(language));

    expect(control(t("actions.delete"))).toBeEnabled();
  },
);

test("bold stays bold in a script that Nunito lacks", async () => {
  await renderApp({ route: "/settings" });

  await tap(/^Language/);

  expect(screen.getByText("日本語")).toHaveStyle({ fontFamily: "System", fontWeight: "700" });
});
