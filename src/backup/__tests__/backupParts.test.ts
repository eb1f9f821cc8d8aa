import { aVoid, times } from "../../../test/entries";
import { writeBackup } from "../../../test/files";
import { memoryRepository } from "../../../test/memoryRepository";
import { BackupTooLargeError } from "../backupParts";

test("a diary whose backup would be over the limit gets none", () => {
  const entry = aVoid({ note: "💧".repeat(200) });
  const huge = { ...memoryRepository(), entriesBetween: () => times(70_000, () => entry) };

  expect(() => writeBackup(huge)).toThrow(BackupTooLargeError);
});
