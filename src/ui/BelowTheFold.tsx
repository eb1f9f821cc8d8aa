import { type ReactNode, useDeferredValue } from "react";

/** Lets what is above it be drawn first. Its children follow as soon as that is done. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const isTopDrawn = useDeferredValue(true, false);
  return isTopDrawn ? children : null;
}
