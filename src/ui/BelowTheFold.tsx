import type { ReactNode } from "react";

import { useOnceDrawn } from "./useOnceDrawn";

/** Lets what is above it be drawn first. Its children follow as soon as that is done. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const isTopDrawn = useOnceDrawn(true);
  return isTopDrawn ? children : null;
}
