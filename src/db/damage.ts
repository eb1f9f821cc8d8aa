/** The file opens, but holds what no diary could. */
export class DamagedDiaryError extends Error {}

/** SQLite's own words. expo-sqlite gives no usable error code on Android. */
const SIGNS_OF_DAMAGE = [
  "disk image is malformed",
  "malformed database schema",
  "not a database",
  "unsupported file format",
  "no such table",
  "no such column",
  // One wrong byte in the header forbids writing, or has a migration run again.
  "readonly database",
  "_entries already exists",
  "duplicate column name",
];

/** A full disk, a locked file or a newer version is not damage, and a repair would not help. */
export function isDamage(error: unknown): boolean {
  return (
    error instanceof DamagedDiaryError ||
    SIGNS_OF_DAMAGE.some((sign) => String(error).includes(sign))
  );
}
