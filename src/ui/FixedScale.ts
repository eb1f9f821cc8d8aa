import { createContext, useContext } from "react";

/**
 * Set around content that is drawn for a file, not for the screen. Text inside is multiplied by
 * this number and ignores the phone's text size.
 */
export const FixedScale = createContext<number | null>(null);

/** What to multiply a length by: 1 on the screen. */
export function useZoom(): number {
  return useContext(FixedScale) ?? 1;
}
