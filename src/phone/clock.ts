import { getCalendars } from "expo-localization";

import { DAY_MS } from "../diary/localTime";
import type { Clock } from "../services/services";

/** More than the 32 entries in Hermes's cache of zone offsets. */
const YEARS_TO_PROBE = 40;

export const clock: Clock = {
  now: () => Date.now(),

  zone(instant) {
    refreshZoneCache();
    // Subtracted from 0, since a minus sign would give Greenwich an offset of -0.
    return 0 - Math.round(new Date(instant).getTimezoneOffset());
  },

  style: () => (getCalendars()[0].uses24hourClock === false ? 12 : 24),
};

/** Hermes keeps the old zone after a flight until its cache misses, so this makes it miss. */
function refreshZoneCache(): void {
  for (let years = 1; years <= YEARS_TO_PROBE; years++) {
    new Date(Date.now() - years * 365 * DAY_MS).getTimezoneOffset();
  }
}
