import { renderApp } from "../../test/renderApp";
import { LANGUAGE_CODES } from "../diary/settings";
import { LANGUAGES } from "../i18n/languages";

test("a launch loads no language but the one in use", async () => {
  for (const code of LANGUAGE_CODES) jest.spyOn(LANGUAGES[code], "load");

  await renderApp({ settings: { language: "de" } });

  expect(LANGUAGE_CODES.filter((code) => LANGUAGES[code].load.mock.calls.length > 0)).toEqual([
    "de",
  ]);
});
