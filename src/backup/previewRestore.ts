import type { DiaryReader } from "../db/repository";
import { spanOf } from "../diary/days";
import { type Entry, ENTRY_KINDS } from "../diary/entry";

/** What a backup's entries are, and what restoring them would do to this diary. */
export function previewRestore(diary: DiaryReader, entries: Entry[]) {
  const updateTimes = new Map(ENTRY_KINDS.map((kind) => [kind, diary.updateTimes(kind)]));
  let added = 0;
  let updated = 0;
  for (const { kind, id, updatedAt } of entries) {
    const storedUpdatedAt = updateTimes.get(kind)?.get(id);
    if (storedUpdatedAt === undefined) added++;
    else if (updatedAt > storedUpdatedAt) updated++;
  }
  return { total: entries.length, span: spanOf(entries), added, updated };
}
