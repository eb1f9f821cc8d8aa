import { type ReactNode, useDeferredValue } from "react";

/** For what is out of sight at first. It is drawn as soon as everything around it has been. */
export function DrawnNext({ children }: { children: ReactNode }) {
  const isRestDrawn = useDeferredValue(true, false);
  return isRestDrawn ? children : null;
}
