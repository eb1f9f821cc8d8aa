import { useState } from "react";

import type { FilePart } from "../db/inBatches";
import type { DiaryRepository } from "../db/repository";
import { type ExportedFile, useServices } from "../services/services";

import { useDiaryStore } from "./OpenDiary";

/** Writes a file from the diary a part at a time, so that the screen stays alive and shows progress. */
export function useDiaryFile() {
  const store = useDiaryStore();
  const { createFile, appendText } = useServices();
  const [progress, setProgress] = useState(0);

  async function writeFile(
    name: string,
    entryCount: number,
    partsOf: (diary: DiaryRepository) => Iterable<FilePart>,
  ): Promise<ExportedFile> {
    const file = await createFile(name);
    const { diary, revision } = store.getState();
    let written = 0;
    setProgress(0);

    for (const { text, entries } of partsOf(diary)) {
      await appendText(file, text);
      written += entries;
      if (entries > 0 && written < entryCount) {
        setProgress(written / entryCount);
        await new Promise((resolve) => setTimeout(resolve));
      }
      // An entry that was moved meanwhile could be in the file twice, or not at all.
      if (store.getState().revision !== revision) return writeFile(name, entryCount, partsOf);
    }
    return file;
  }

  return { writeFile, progress };
}
