import initSqlJs, { type Database } from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

import type { SqlConnection } from "../src/db/connection";
import { openSqlRepository } from "../src/db/sqlRepository";
import { presentMoment } from "../src/services/Present";
import type { Services } from "../src/services/services";

import { previewServices } from "./previewServices";
import { addEntries, sampleNamed } from "./samples/samples";
import { sqlJsConnection } from "./sqlJsConnection";

const FILE_NAME = "rill.db";

/** Long enough that copying a large database does not hold up the frame that shows the write. */
const SAVE_DELAY_MS = 150;

/** The app's own SQL repository on sql.js, kept in the browser's private file system. */
export async function openPreviewDiary(): Promise<Services["openDiary"]> {
  const SQL = await initSqlJs({ locateFile: () => wasmUrl });
  const folder = await navigator.storage.getDirectory();
  const file = await folder.getFileHandle(FILE_NAME, { create: true });
  const stored = await (await file.getFile()).arrayBuffer();
  const connection = savingTo(file, new SQL.Database(new Uint8Array(stored)));

  const sample = new URLSearchParams(location.search).get("sample");
  if (sample) {
    addEntries(
      openSqlRepository(connection),
      sampleNamed(sample, presentMoment(previewServices.clock)),
    );
  }

  return () => openSqlRepository(connection);
}

function savingTo(file: FileSystemFileHandle, db: Database): SqlConnection {
  const connection = sqlJsConnection(db);
  let timer: ReturnType<typeof setTimeout>;

  async function save() {
    const writable = await file.createWritable();
    await writable.write(new Uint8Array(db.export()));
    await writable.close();
  }

  return {
    ...connection,
    run(sql, paramLists) {
      connection.run(sql, paramLists);
      clearTimeout(timer);
      timer = setTimeout(() => void navigator.locks.request(FILE_NAME, save), SAVE_DELAY_MS);
    },
  };
}
