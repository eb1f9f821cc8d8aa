import { useState } from "react";

import { DamagedDiaryError } from "../db/damage";
import type { DiaryReader } from "../db/repository";
import type { DayRange } from "../diary/ranges";
import { type ExportedFile, useServices } from "../services/services";

import { useDiaryStore } from "./OpenDiary";

/** A piece of a text file, and how many entries it holds. */
export type FilePart = { text: string; entries: number };

type Job = {
  name: string;
  /** The dates whose every entry the file must hold, if not all of them. */
  range?: DayRange;
  partsOf: (diary: DiaryReader) => Iterable<FilePart>;
  signal: AbortSignal;
};

/** Writes a file from the diary a part at a time, so that the screen stays alive and shows progress. */
export function useDiaryFile() {
  const store = useDiaryStore();
  const { createFile, appendText, removeFile } = useServices();
  const [progress, setProgress] = useState(0);

  /** Gives up if the diary changes, since a moved entry could be in the file twice, or not at all. */
  async function fill(file: ExportedFile, { range, partsOf, signal }: Job): Promise<boolean> {
    const { diary, revision } = store.getState();
    const entryCount = diary.countEntries(range);
    let written = 0;

    for (const { text, entries } of partsOf(diary)) {
      await appendText(file, text);
      written += entries;
      if (entries > 0 && written < entryCount) {
        setProgress(written / entryCount);
        await new Promise((resolve) => setTimeout(resolve));
      }
      if (signal.aborted || store.getState().revision !== revision) return false;
    }
    // A damaged index can hide entries with no error from SQLite.
    if (written !== entryCount) throw new DamagedDiaryError("The indexes disagree");
    return true;
  }

  /** Starts again until the file is whole. Null if the job is aborted first. */
  async function writeFile(job: Job): Promise<ExportedFile | null> {
    while (!job.signal.aborted) {
      const file = await createFile(job.name);
      let isWhole = false;
      try {
        isWhole = await fill(file, job);
        if (isWhole) return file;
      } finally {
        if (!isWhole) removeFile(file);
        setProgress(0);
      }
    }
    return null;
  }

  return { writeFile, progress };
}
