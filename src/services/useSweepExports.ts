import { useEffect } from "react";

import { DAY_MS } from "../diary/localTime";

import { usePresentMinute } from "./Present";
import { useServices } from "./services";

/**
 * Removes exports once they are a day old. Newer ones stay, because the app that a file was shared
 * with may read it long after the share sheet has closed.
 */
export function useSweepExports(): void {
  const { clock, removeExportedFiles, reportError } = useServices();
  const minute = usePresentMinute().occurredAt;

  useEffect(() => {
    try {
      removeExportedFiles(clock.now() - DAY_MS);
    } catch (error) {
      // The next sweep tries again. This one must not keep the user from logging.
      reportError(error);
    }
  }, [clock, removeExportedFiles, reportError, minute]);
}
