import { screen } from "@testing-library/react-native";

import { addEntries } from "../../../dev/samples/samples";
import { aDrink, at, aVoid } from "../../../test/entries";
import { aFile } from "../../../test/fakeServices";
import { writeBackup } from "../../../test/files";
import { memoryRepository } from "../../../test/memoryRepository";
import { renderApp } from "../../../test/renderApp";
import { control, rows, tap, toasts, waitAMoment } from "../../../test/user";

const onBothPhones = aVoid();

function backupOfOldPhone() {
  const diary = memoryRepository();
  addEntries(diary, [
    { ...onBothPhones, volumeMl: 200, updatedAt: onBothPhones.updatedAt + 1 },
    aDrink(at("2027-01-04 09:00")),
    aVoid(at("2027-01-05 09:00")),
  ]);
  diary.savePreferences({ settings: { nightStartMin: 1380 } });
  return aFile(writeBackup(diary));
}

async function choose(file) {
  const app = await renderApp({ route: "/settings", entries: [onBothPhones] });
  app.services.pickFile.mockResolvedValue(file);
  await tap(/^Restore from backup/);
  await waitAMoment();
  return app;
}

test("Save backup shares the diary as a JSON file named for today", async () => {
  const { shared } = await renderApp({ route: "/settings", entries: [onBothPhones] });

  await tap(/^Save backup/);
  await waitAMoment();

  expect(shared).toMatchObject([
    { name: "rill-backup-2027-01-07.json", mimeType: "application/json" },
  ]);
  expect(JSON.parse(shared[0].text).voids).toMatchObject([{ id: onBothPhones.id }]);
});

test("Save backup says who can read the file", async () => {
  await renderApp({ route: "/settings" });

  expect(control(/^Save backup/)).toHaveTextContent(/Anyone who has the file can read it/);
});

test("a chosen backup shows what it holds and what it will replace", async () => {
  await choose(backupOfOldPhone());

  expect(screen.getAllByRole("group").map((fact) => fact.props["aria-label"])).toEqual([
    "Entries, 3",
    "Dates, 4–7 January 2027",
    "New to this phone, 2",
    "Newer than this phone's copy, 1",
  ]);
  expect(screen.getByText(/presets, night window and units will be replaced/)).toBeOnTheScreen();
});

test("Cancel restores nothing", async () => {
  const { stored } = await choose(backupOfOldPhone());

  await tap("Cancel");

  expect(stored()).toEqual([onBothPhones]);
});

test("Restore shows that it is under way, and cannot then be cancelled", async () => {
  await choose(backupOfOldPhone());

  await tap("Restore");

  expect(screen.getByRole("progressbar", { name: /^Restoring/ })).toBeOnTheScreen();
  expect(control("Cancel")).toBeDisabled();
});

test("Restore brings the entries and the settings to the screens", async () => {
  await choose(backupOfOldPhone());

  await tap("Restore");
  await waitAMoment();
  expect(screen.getByText("23:00–06:00")).toBeOnTheScreen();

  await tap("History");
  expect(rows()).toHaveLength(3);
});

test("a restore that fails says so, and can be tried again", async () => {
  const { diary, stored } = await choose(backupOfOldPhone());
  diary.failNextWrite();

  await tap("Restore");
  await waitAMoment();

  expect(screen.getByText("Couldn't restore. Nothing was changed.")).toBeOnTheScreen();
  expect(stored()).toEqual([onBothPhones]);
  expect(control("Restore")).toBeEnabled();
});

test("a bad file is refused with its cause", async () => {
  await choose(aFile("kind,local_datetime,type"));

  expect(screen.getByText(/This is a CSV export/)).toBeOnTheScreen();
  expect(screen.queryByText("Restore")).toBeNull();
});

test("a file that cannot be read is refused", async () => {
  await choose({ ...aFile(""), read: () => Promise.reject(new Error("EACCES")) });

  expect(screen.getByText(/The file couldn't be read/)).toBeOnTheScreen();
});

test.each([
  ["good", backupOfOldPhone],
  ["bad", () => aFile("{")],
])("the copy of a %s file is discarded", async (_, make) => {
  const file = make();

  await choose(file);

  expect(file.discard).toHaveBeenCalledTimes(1);
});

test("a cancelled picker leaves Settings as it was", async () => {
  await choose(null);

  expect(control(/^Restore from backup/)).toBeEnabled();
});

test("the sheet says that deleted entries come back", async () => {
  await choose(backupOfOldPhone());

  expect(screen.getByText(/deleted after this backup was saved will come back/)).toBeOnTheScreen();
});

describe("on a phone that can save to a folder", () => {
  async function saveBackup(where, saveToFolder) {
    const app = await renderApp({
      route: "/settings",
      prepare: (services) => Object.assign(services, { saveToFolder }),
    });
    await tap(/^Save backup/, where);
    await waitAMoment();
    return app;
  }

  test.each([
    ["is confirmed", async () => true, ["Backup saved|rill-backup-2027-01-07.json"]],
    ["that is cancelled is not", async () => false, []],
    [
      "that fails says so",
      () => Promise.reject(new Error("Read-only")),
      ["Couldn't save to that folder|Dismiss|Retry"],
    ],
  ])("a save %s", async (_, saveToFolder, expected) => {
    await saveBackup(/^Save to a folder/, saveToFolder);

    expect(toasts()).toEqual(expected);
  });

  test("a backup can still go to an app", async () => {
    const { shared } = await saveBackup(/^Send to an app/, jest.fn());

    expect(shared).toHaveLength(1);
  });
});
