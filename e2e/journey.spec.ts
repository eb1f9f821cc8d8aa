import { expect } from "@playwright/test";

import { aVoid } from "../test/entries";
import { fileOf, zeroPage } from "../test/sqlite";

import { test } from "./preview";

test("from first launch to a downloaded PNG and CSV", async ({ app }) => {
  await app.launch();
  await app.tap("Got it", "Void", "Add details", "Add 200 mL", "Add 50 mL");
  await app.pick(/^Date/, "2027-01-06");
  await app.pick(/^Time/, "03:00");
  await app.control("Note (optional)").fill("Woke up, café");
  await app.tap("Save", "Drink", "Coffee", "3", "3", "0");
  await app.pick(/^Time/, "07:30");
  await app.tap("Save", "Chart", "Export");

  const image = await app.download("Share image");
  const csv = await app.download("Share CSV");

  expect(image.name).toBe("bladder-diary-2027-01-05-to-2027-01-07.png");
  expect(csv.buffer.toString().split("\r\n").slice(1)).toEqual([
    'void,2027-01-06 03:00:00,,250,,none,false,"Woke up, café"',
    "intake,2027-01-07 07:30:00,coffee,330,,,,",
    "",
  ]);
});

test("entries are still there after a reload", async ({ app, page }) => {
  await app.start();
  await app.tap("Void", "Leak");
  await app.control("Note (optional)").fill("Coughed");
  await app.tap("Save", "History");
  await expect.poll(() => app.hasStored("Coughed")).toBe(true);

  await page.reload();

  await expect(app.rows()).toHaveCount(2);
});

test("a backup brings the diary back after Delete all", async ({ app, page }) => {
  await app.start("month");
  await app.tap("Settings", "US fl oz");
  const backup = await app.saveBackup();
  await app.tap(/^Delete all data/);
  await app.control("Type DELETE to confirm").fill("delete");
  await app.tap("Delete");

  await app.chooseBackup(backup.buffer);
  await expect(page.getByLabel("New to this phone, 450")).toBeVisible();
  await app.tap("Restore");
  await expect(page.getByText("Backup restored")).toBeVisible();

  expect((await app.saveBackup()).buffer.toString()).toBe(backup.buffer.toString());
});

test("a repaired diary is still there after a reload", async ({ app, page }) => {
  await app.launchWithDatabase(zeroPage(await fileOf([aVoid({ note: "Kept" })]), 1));
  await app.tap("Repair diary", "Continue");
  await expect.poll(() => app.hasStored("SQLite format")).toBe(true);

  await page.reload();

  await expect(app.control(/Void, Kept/)).toBeVisible();
});
