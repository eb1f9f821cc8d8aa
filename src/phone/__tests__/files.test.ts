import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { phoneServices as phone } from "../phoneServices";

// expo-file-system brings its own in-memory file system to jest.
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-document-picker");
jest.mock("expo-print");
jest.mock("expo-sharing");
jest.mock("expo-sqlite", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-view-shot", () => ({}));

beforeEach(() => jest.useFakeTimers({ now: 1000 }));

function leftByLibrary(folder, name, content) {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, name);
  file.write(content);
  return file;
}

async function writeTextFile(name, ...parts) {
  const file = await phone.createFile(name);
  for (const part of parts) await phone.appendText(file, part);
  return file;
}

describe("a text file", () => {
  test("holds its parts in order", async () => {
    const { uri } = await writeTextFile("diary.csv", "a", "é", "b");

    expect(await new File(uri).text()).toBe("aéb");
  });

  test("is closed again when the disk refuses a part", async () => {
    const handle = {
      writeBytes() {
        throw new Error("No space");
      },
      close: jest.fn(),
    };
    jest.spyOn(File.prototype, "open").mockReturnValueOnce(handle);

    await expect(writeTextFile("diary.csv", "a")).rejects.toThrow("No space");
    expect(handle.close).toHaveBeenCalled();
  });

  test("can be removed", async () => {
    const file = await writeTextFile("diary.csv", "a");

    phone.removeFile(file);

    expect(new File(file.uri).exists).toBe(false);
  });
  test("is in the cache, under its readable name", async () => {
    const { uri } = await writeTextFile("diary.csv", "a");

    expect(uri).toMatch(new RegExp(`^${Paths.cache.uri}exports/[^/]+/diary.csv$`));
  });

  test("is UTF-8, with its byte-order mark", async () => {
    const { uri } = await writeTextFile("diary.csv", "\uFEFFé");

    expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  test("is not overwritten by the next of the same name", async () => {
    const first = await writeTextFile("diary.csv", "first");

    await writeTextFile("diary.csv", "second");

    expect(await new File(first.uri).text()).toBe("first");
  });

  test("is shared by address and type, and stays for the receiver to read", async () => {
    const file = await writeTextFile("diary.csv", "a");

    await phone.share(file, "text/csv");

    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "text/csv" });
    expect(new File(file.uri).exists).toBe(true);
  });
});

describe("a sweep", () => {
  test("removes the exports from before the instant, and no others", async () => {
    const old = await writeTextFile("old.csv", "a");
    jest.setSystemTime(2000);
    const recent = await writeTextFile("recent.csv", "a");

    phone.removeExportedFiles(2000);

    expect([old, recent].map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
  });

  test.each(["Print", "DocumentPicker"])("removes what a library left in %s", (folder) => {
    const leftover = leftByLibrary(folder, "copy", "a note");

    phone.removeExportedFiles(leftover.lastModified + 1);

    expect(leftover.exists).toBe(false);
  });

  test("leaves a backup that has just been picked", () => {
    const copy = leftByLibrary("DocumentPicker", "copy", "a note");

    phone.removeExportedFiles(copy.lastModified);

    expect(copy.exists).toBe(true);
  });
});

describe("picking a file", () => {
  function choose(content) {
    const copy = leftByLibrary("DocumentPicker", "random", content);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
    return copy;
  }

  test("offers any type, and asks for a copy only where the system makes none", async () => {
    choose("");

    await phone.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: "*/*",
      copyToCacheDirectory: Platform.select({ ios: false, android: true }),
    });
  });

  test("gives the size and the bytes", async () => {
    choose("{}");

    const file = await phone.pickFile();

    expect([file.sizeBytes, [...(await file.read())]]).toEqual([2, [0x7b, 0x7d]]);
  });

  test("leaves no copy once it is discarded", async () => {
    const copy = choose("{}");

    (await phone.pickFile()).discard();

    expect(copy.exists).toBe(false);
  });

  test("gives null when it is cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phone.pickFile()).toBeNull();
  });
});

if (Platform.OS === "android") {
  describe("saving to a folder", () => {
    const folder = new Directory(Paths.document, "Picked");
    const pickFolder = jest.spyOn(Directory, "pickDirectoryAsync");
    let backup;

    beforeEach(async () => {
      if (folder.exists) folder.delete();
      folder.create();
      pickFolder.mockResolvedValue(folder);
      backup = await writeTextFile("backup.json", "{}");
    });

    test("writes a copy under the file's name", async () => {
      expect(await phone.saveToFolder(backup, "application/json")).toBe(true);
      expect(await new File(folder, "backup.json").text()).toBe("{}");
    });

    test("gives false when the picker is cancelled", async () => {
      pickFolder.mockRejectedValue(Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" }));

      expect(await phone.saveToFolder(backup, "application/json")).toBe(false);
    });

    test("leaves no part of a file when the write fails", async () => {
      jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
        throw new Error("No space");
      });

      await expect(phone.saveToFolder(backup, "application/json")).rejects.toThrow("No space");
      expect(folder.list()).toEqual([]);
    });
  });
}
