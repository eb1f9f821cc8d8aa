import { addEntries } from "../dev/samples/samples";
import { backupParts } from "../src/backup/backupParts";
import type { DiaryRepository } from "../src/db/repository";
import type { Entry } from "../src/diary/entry";
import { csvParts } from "../src/export/csv";
import type { FilePart } from "../src/store/useDiaryFile";

import { ALL_TIME } from "./entries";
import { memoryRepository } from "./memoryRepository";

const joined = (parts: Iterable<FilePart>) => [...parts].map(({ text }) => text).join("");

export function writeBackup(diary: DiaryRepository): string {
  return joined(backupParts(diary));
}

export function toCsv(entries: Entry[], range = ALL_TIME): string {
  const diary = memoryRepository();
  addEntries(diary, entries);
  return joined(csvParts(diary, range));
}
