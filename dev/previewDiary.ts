import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

import {
  type DatabaseFolder,
  DIARY_FILE,
  diaryStorage,
  type DiaryStorage,
} from "../src/db/diaryStorage";
import { presentMoment } from "../src/services/Present";

import { previewServices } from "./previewServices";
import { addEntries, sampleNamed } from "./samples/samples";
import { sqlJsFolder } from "./sqlJsFolder";

/** Long enough that copying a large database does not hold up the frame that shows the write. */
const SAVE_DELAY_MS = 150;

/** The app's own storage on sql.js, kept in the browser's private file system. */
export async function openPreviewStorage(): Promise<DiaryStorage> {
  const SQL = await initSqlJs({ locateFile: () => wasmUrl });
  const directory = await navigator.storage.getDirectory();
  let timer: ReturnType<typeof setTimeout>;

  const folder = sqlJsFolder(SQL, await loadFiles(directory), () => {
    const save = () => navigator.locks.request(DIARY_FILE, () => saveFiles(folder, directory));
    clearTimeout(timer);
    timer = setTimeout(save, SAVE_DELAY_MS);
  });
  const storage = diaryStorage(folder);

  const sample = new URLSearchParams(location.search).get("sample");
  if (sample) {
    addEntries(storage.openDiary(), sampleNamed(sample, presentMoment(previewServices.clock)));
  }
  return storage;
}

async function loadFiles(directory: FileSystemDirectoryHandle) {
  const files: Record<string, Uint8Array> = {};
  for await (const name of directory.keys()) {
    const file = await (await directory.getFileHandle(name)).getFile();
    files[name] = new Uint8Array(await file.arrayBuffer());
  }
  return files;
}

async function saveFiles(folder: DatabaseFolder, directory: FileSystemDirectoryHandle) {
  for (const name of folder.list()) {
    const writable = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await writable.write(new Uint8Array(folder.read(name)));
    await writable.close();
  }
  for await (const name of directory.keys()) {
    if (!folder.list().includes(name)) await directory.removeEntry(name);
  }
}
