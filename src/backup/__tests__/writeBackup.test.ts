import { aVoid, times } from "../../../test/entries";
import { writeBackup } from "../../../test/files";
import { memoryRepository } from "../../../test/memoryRepository";
import { DamagedDiaryError } from "../../db/damage";
import { BackupTooLargeError } from "../writeBackup";

test("a diary whose backup would be over the limit gets none", () => {
  const entry = aVoid({ note: "💧".repeat(200) });
  const huge = { ...memoryRepository(), entriesBetween: () => times(70_000, () => entry) };

  expect(() => writeBackup(huge)).toThrow(BackupTooLargeError);
});

test("a diary whose index hides an entry gets no backup that lacks it", () => {
  const diary = memoryRepository();
  diary.saveEntry(aVoid());

  expect(() => writeBackup({ ...diary, entriesBetween: () => [] })).toThrow(DamagedDiaryError);
});
