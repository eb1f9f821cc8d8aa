import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

import { LANGUAGE_CODES } from "../src/diary/settings";

import { damagedWords } from "./overflow";
import { Preview, test } from "./preview";
import { ERROR_STATES, reach, STATES } from "./states";

async function seriousViolations(page: Page) {
  await page.addScriptTag({ content: axe.source });
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run()");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Their texts are the longest. */
const LONGEST_LANGUAGES = ["fr", "de"];

/** The damaged words of what is on screen, in each of some languages. */
async function damageIn(app: Preview, languages: readonly string[]) {
  const found: string[] = [];
  for (const language of languages) {
    await app.setPhoneLanguage(language);
    found.push(...(await damagedWords(app.page)).map((word) => `${language}: ${word}`));
  }
  return found;
}

test("the check for damaged words sees one that is not ASCII", async ({ page }) => {
  await page.setContent('<p id="root" style="width: 20px; overflow-wrap: anywhere">żółćżółć</p>');

  expect(await damagedWords(page)).toEqual(["żółćżółć"]);
});

test.describe("with reduced motion", () => {
  test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: "reduce" } });

  for (const [state, steps] of Object.entries(STATES)) {
    test.describe(state, () => {
      test.use({ expectsErrors: ERROR_STATES.includes(state), locale: "en-US" });

      test("has no serious axe violation, light or dark", async ({ app, page }) => {
        await reach(app, steps);
        expect(await seriousViolations(page)).toEqual([]);

        await page.emulateMedia({ colorScheme: "dark" });
        expect(await seriousViolations(page)).toEqual([]);
      });

      test("keeps every word whole at twice the text size", async ({ app }) => {
        await app.enlargeText();
        await reach(app, steps);

        expect(await damageIn(app, ["en", ...LONGEST_LANGUAGES])).toEqual([]);
      });

      test("keeps every word whole in every language", async ({ app }) => {
        await reach(app, steps);

        expect(await damageIn(app, LANGUAGE_CODES)).toEqual([]);
      });
    });
  }

  test("at twice the text size, Got it, Void and Save need no scrolling", async ({ app }) => {
    await app.enlargeText();
    await app.launch();

    for (const name of ["Got it", "Void", "Add details", "Save"]) {
      await expect(app.control(name)).toBeInViewport({ ratio: 1 });
      await app.tap(name);
    }
  });

  test("a sheet is in place from its first frames", async ({ app, page }) => {
    await app.start();

    const top = await app.control("Drink").evaluate(async (button: HTMLElement) => {
      button.click();
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      return document.querySelector("[role=dialog]")?.getBoundingClientRect().top;
    });

    await page.waitForTimeout(400);
    expect(top).toBe((await page.getByRole("dialog").boundingBox())?.y);
  });

  test("the Void button does not move when it is tapped, and its toast does not cover it", async ({
    app,
  }) => {
    await app.start();
    const before = (await app.control("Void").boundingBox())!;

    await app.tap("Void");

    await expect.poll(() => app.control("Void").boundingBox()).toEqual(before);
    expect((await app.control("Undo").boundingBox())?.y).toBeGreaterThan(before.y + before.height);
  });

  test("controls stay clear of the status bar and the home bar", async ({ app }) => {
    await app.addSystemBars({ top: 47, bottom: 34 });
    await app.launch();

    for (const name of [
      "Got it",
      "Drink",
      "Save without amount",
      "Leak",
      "Cancel",
      "Chart",
      "Export",
      "Back",
    ]) {
      await app.control(name).tap({ trial: true });
      const { y, height } = (await app.control(name).boundingBox())!;
      expect(y, name).toBeGreaterThanOrEqual(47);
      expect(y + height, name).toBeLessThanOrEqual(640 - 34);
      await app.tap(name);
    }
  });
});

test("a drag on a sheet's header closes it", async ({ app, page }) => {
  await app.start();
  await app.tap("Drink", "Tea");

  await app.swipe({ x: 195, y: 40 }, { x: 195, y: 300 });

  await expect(page.getByText("Save without amount")).toHaveCount(0);
});
