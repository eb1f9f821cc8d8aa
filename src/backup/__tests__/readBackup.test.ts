import { addEntries } from "../../../dev/samples/samples";
import { aDrink, aLeak, aMark, aVoid, times } from "../../../test/entries";
import { aFile } from "../../../test/fakeServices";
import { toCsv, writeBackup } from "../../../test/files";
import { memoryRepository } from "../../../test/memoryRepository";
import { english } from "../../../test/texts";
import { readBackup } from "../readBackup";

const diary = memoryRepository();
addEntries(diary, [
  aVoid({ id: "a", note: "Café" }),
  aVoid({ id: "b" }),
  aDrink(),
  aLeak(),
  aMark(),
]);
const clean = writeBackup(diary);

const read = (content) => readBackup(english, aFile(content));

function edited(edit) {
  const backup = JSON.parse(clean);
  edit(backup);
  return JSON.stringify(backup);
}

const withEachObject = (change) =>
  JSON.stringify(JSON.parse(clean), (_, value) =>
    value?.constructor === Object ? change(value) : value,
  );

test.each([
  ["a byte-order mark", `\uFEFF${clean}`],
  ["tabs and CRLF", `${JSON.stringify(JSON.parse(clean), null, "\t")}\n`.replaceAll("\n", "\r\n")],
  [
    "another key order",
    withEachObject((object) => Object.fromEntries(Object.entries(object).reverse())),
  ],
  [
    "unknown keys",
    withEachObject((object) => ({ kind: "other", disclaimerAccepted: false, ...object })),
  ],
])("a file with %s reads the same as a clean one", async (_, content) => {
  expect(content).not.toBe(clean);
  expect(await read(content)).toEqual(await read(clean));
});

test.each([
  ["an empty file", "", "The file is empty"],
  ["a letter", "Dear doctor", "not a Rill backup"],
  ["another app's JSON", '{"format":"other","version":9}', "not a Rill backup"],
  ["JSON that is not an object", "null", "not a Rill backup"],
  ["a picture", Buffer.from("89504e470d0a1a0a", "hex"), "not a Rill backup. Look for"],
  ["a PDF", Buffer.from("%PDF-1.7\n%âãÏÓ", "latin1"), "not a Rill backup. Look for"],
  ["a CSV export", toCsv([aVoid()]), "This is a CSV export"],
  ["a CSV export from a spreadsheet", '"kind";"local_datetime";"type"', "This is a CSV export"],
  ["a backup saved as UTF-16", Buffer.from(`\uFEFF${clean}`, "utf16le"), "not UTF-8"],
  ["a backup saved as Latin-1", Buffer.from(clean, "latin1"), "not UTF-8"],
  ["a newer backup", '{"format":"rill-backup","version":3}', "newer version of Rill"],
])("%s is refused for what it is", async (_, content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test("a backup cut at any byte is reported as cut short", async () => {
  const bytes = Buffer.from(clean);

  for (let length = 1; length < bytes.length; length++) {
    await expect(read(bytes.subarray(0, length))).rejects.toThrow("cut short");
  }
});

test.each([
  ["volumeMl", 2001, "it must be a whole number from 1 to 2000"],
  ["volumeMl", 0, "it must be a whole number from 1 to 2000"],
  ["volumeMl", 2.5, "it must be a whole number from 1 to 2000"],
  ["volumeMl", "250", "it must be a whole number from 1 to 2000"],
  ["volumeMl", undefined, "it is missing"],
  ["urgency", 5, "it must be one of 0, 1, 2, 3, 4"],
  ["padChanged", 1, "it must be true or false"],
  ["note", "a".repeat(201), "it must be at most 200 characters"],
  ["note", "a\0b", "it must be plain text"],
  ["occurredAt", 9e15, "it must be a time in whole milliseconds"],
  ["tzOffsetMin", 5000, "it must be a whole number from -1080 to 1080"],
  ["id", "", "it is missing"],
  ["id", "a", "it is used twice"],
])("a wrong %s is named, with its entry (%#)", async (field, value, reason) => {
  const content = edited((backup) => (backup.voids[1][field] = value));

  await expect(read(content)).rejects.toThrow(`Void 2, field “${field}”: ${reason}.`);
});

const sevenVoidPresets = times(7, (sortOrder) => ({
  id: `${sortOrder}`,
  kind: "void",
  valueMl: 50,
  sortOrder,
}));

test.each([
  ["Drink 1, field “type”", (backup) => (backup.intakes[0].type = "juice")],
  ["Leak 1, field “leak”", (backup) => (backup.leaks[0].leak = "none")],
  ["Leak 1: it must be a set of fields", (backup) => (backup.leaks[0] = null)],
  ["Field “voids”: it is missing", (backup) => delete backup.voids],
  ["Field “marks”: it is missing", (backup) => delete backup.marks],
  ["Mark 1, field “type”", (backup) => (backup.marks[0].type = "nap")],
  ["Leak 1, field “activity”", (backup) => (backup.leaks[0].activity = "running")],
  ["Field “settings.patientName”", (backup) => (backup.settings.patientName = "a".repeat(61))],
  ["Field “version”", (backup) => (backup.version = "1")],
  ["Preset 1, field “valueMl”", (backup) => (backup.presets[0].valueMl = 4)],
  ["Field “presets”: it must hold 1 to 6", (backup) => backup.presets.splice(0, 3)],
  ["1 to 6 presets of each kind", (backup) => backup.presets.splice(0, 3, ...sevenVoidPresets)],
  ["Field “settings.nightEndMin”", (backup) => (backup.settings.nightEndMin = 1320)],
])("a refusal can say: %s", async (message, edit) => {
  await expect(read(edited(edit))).rejects.toThrow(message);
});

test("a file that does not name the format is not parsed", async () => {
  const parse = jest.spyOn(JSON, "parse");

  await expect(read("[1, 2, 3]")).rejects.toThrow("not a Rill backup");

  expect(parse).not.toHaveBeenCalledWith("[1, 2, 3]");
});

test("an entry in the future is accepted", async () => {
  const occurredAt = Date.parse("2099-01-01T00:00Z");

  const { entries } = await read(edited((backup) => (backup.voids[0].occurredAt = occurredAt)));

  expect(entries[0].occurredAt).toBe(occurredAt);
});

test("a file over 64 MB is refused before it is read", async () => {
  const file = { ...aFile(clean), sizeBytes: 64 * 2 ** 20 + 1 };

  await expect(readBackup(english, file)).rejects.toThrow("larger than 64 MB");
  expect(file.read).not.toHaveBeenCalled();
});
