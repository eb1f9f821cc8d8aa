import { useEffect } from "react";

import { DAY_MS } from "../diary/localTime";

import { usePresent } from "./Present";
import { useServices } from "./services";

/**
 * Removes day-old exports at launch and as each day begins. Newer ones stay, because the app that
 * a file was shared with may read it long after the share sheet has closed.
 */
export function useSweepExports(): void {
  const { clock, removeExportedFiles } = useServices();
  const { today } = usePresent();

  useEffect(() => {
    try {
      removeExportedFiles(clock.now() - DAY_MS);
    } catch {
      // The next sweep tries again. This one must not keep the user from logging.
    }
  }, [clock, removeExportedFiles, today]);
}
