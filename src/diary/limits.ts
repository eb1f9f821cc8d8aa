/** Both ends are allowed. */
export type Limits = { min: number; max: number };

export const VOLUME_ML: Limits = { min: 1, max: 2000 };
export const PRESET_ML: Limits = { min: 5, max: 2000 };
export const PRESETS_PER_KIND: Limits = { min: 1, max: 6 };
export const MAX_NOTE_LENGTH = 200;
export const MAX_NAME_LENGTH = 60;
export const MAX_FUTURE_MIN = 5;

/** Counts code points, as SQLite does, so an emoji is not charged double. */
export function lengthOfText(text: string): number {
  return [...text].length;
}

export function noteFits(note: string): boolean {
  return lengthOfText(note) <= MAX_NOTE_LENGTH;
}

export function nameFits(name: string): boolean {
  return lengthOfText(name) <= MAX_NAME_LENGTH;
}

/** Typed text as it is stored. SQLite on iOS would drop whatever follows a pasted NUL. */
export function tidyText(text: string): string | null {
  return text.replaceAll("\0", "").trim() || null;
}
