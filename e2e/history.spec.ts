import { expect } from "@playwright/test";

import { type Preview, test } from "./preview";

/** Scrolls History down a screen at a time, for about 500 rows. */
async function scrollFarBack({ page }: Preview) {
  await page.mouse.move(200, 400);
  while ((await page.getByTestId("history").evaluate((list) => list.scrollTop)) < 35_000) {
    await page.mouse.wheel(0, 700);
  }
  await page.waitForTimeout(500);
}

/** The sentence of the row at a height on the screen, or just under it. */
function rowAt({ page }: Preview, y: number) {
  return page.evaluate((top) => {
    const rowUnder = (point: number) => document.elementFromPoint(200, point)?.closest("button");
    return (rowUnder(top) ?? rowUnder(top + 20) ?? rowUnder(top + 60))?.ariaLabel ?? "";
  }, y);
}

test.describe("far back in a long diary", () => {
  test.beforeEach(async ({ app }) => {
    await app.start("20000");
    await app.tap("History");
    await scrollFarBack(app);
  });

  test("few rows are mounted", async ({ app }) => {
    expect(await rowAt(app, 400)).toMatch(/Dec 2026/);
    expect(await app.rows().count()).toBeLessThan(50);
  });

  test("the day's heading stays in view", async ({ app, page }) => {
    const { y } = (await page.getByTestId("history").boundingBox())!;

    const heading = await page.evaluate(
      (top) => document.elementFromPoint(40, top + 20)?.textContent,
      y,
    );

    expect(heading).toContain((await rowAt(app, y + 45)).split(" at ")[0]?.toUpperCase());
  });

  test("Back to latest returns to today", async ({ app }) => {
    await app.tap("Back to latest");

    await expect.poll(() => rowAt(app, 300)).toMatch(/^Today/);
  });

  test("a void logged meanwhile comes into view", async ({ app }) => {
    await app.tap("Log", "Void", "History");

    await expect(app.control(/^Today at 20:4\d, Void, not measured$/)).toBeInViewport({ ratio: 1 });
  });

  test("an edit does not lose the place", async ({ app }) => {
    const above = await rowAt(app, 220);

    await app.tap(await rowAt(app, 500));
    await app.pick(/^Date/, "2027-01-06");
    await app.page.getByRole("button", { name: /^Save/, disabled: false }).tap();

    await expect.poll(() => rowAt(app, 220)).toBe(above);
  });
});

test("a swipe deletes a row", async ({ app, page }) => {
  await app.start("three-days");
  await app.tap("History");
  const row = app.control(/at 03:05, Void/);
  const { y } = (await row.boundingBox())!;

  await app.swipe({ x: 330, y: y + 20 }, { x: 100, y: y + 20 });

  await expect(page.getByText("Void deleted")).toBeVisible();
  await expect(row).toHaveCount(0);
});

test("a long press that ends in a swipe deletes one entry, not two", async ({ app, page }) => {
  await app.start("three-days");
  await app.tap("History");
  const { y } = await app.centerOf(/^Yesterday at 20:30/);

  await app.swipe({ x: 330, y }, { x: 100, y }, { holdMs: 1200 });
  await page.waitForTimeout(500);

  expect(await page.getByText(/deleted$/).allTextContents()).toEqual(["Drink deleted"]);
});

test("a swipe with a mouse does not also open a sheet", async ({ app, page }) => {
  await app.start("three-days");
  await app.tap("History");
  const { y } = await app.centerOf(/^Yesterday at 20:30/);

  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText("Drink deleted")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the first entry of a new day is in view on return to History", async ({ app }) => {
  await app.start("three-days");
  await app.tap("History", /at 03:05, Void/, "Delete");

  await app.tap("Log", "Void", "History");

  await expect(app.control(/^Today at 20:4\d, Void/)).toBeInViewport({ ratio: 1 });
});

test("the top row comes back into view on Undo", async ({ app }) => {
  await app.start("three-days");

  await app.tap("History", /at 03:05, Void/, "Delete", "Undo");

  await expect(app.control(/at 03:05, Void/)).toBeInViewport({ ratio: 1 });
});

test("a forgotten entry of long ago comes into view", async ({ app }) => {
  await app.start("month");
  await app.tap("History", "Add entry", "Got up");

  await app.pick(/^Date/, "2026-12-12");
  await app.pick(/^Time/, "06:30");
  await app.tap("Save");

  await expect(app.control(/at 06:30, Got up/)).toBeInViewport({ ratio: 1 });
});

test("Show later days brings the next day's rows into view", async ({ app }) => {
  await app.start("20000");
  await app.tap("History");
  await app.pick("Go to date", "2026-12-10");

  await app.tap("Show later days");

  await expect.poll(() => rowAt(app, 300)).toContain("11 Dec");
  await expect.poll(() => rowAt(app, 650)).toContain("10 Dec");
});
