/** The file opens, but holds what no diary could. */
export class DamagedDiaryError extends Error {}

/** SQLite's own words. expo-sqlite gives no usable error code on Android. */
const SIGNS_OF_DAMAGE =
  /disk image is malformed|malformed database|not a database|unsupported file format|no such (table|column)/;

/** A full disk, a locked file or a newer version is not damage, and a repair would not help. */
export function isDamage(error: unknown): boolean {
  return error instanceof DamagedDiaryError || SIGNS_OF_DAMAGE.test(String(error));
}
