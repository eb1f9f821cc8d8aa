import { mean, sum } from "../lists";
import type { VolumeTotal } from "../totals";

import type { ClinicDay } from "./clinicDays";

export type Per24Hours = NonNullable<ReturnType<typeof per24HoursOf>>;

/** The means over what was logged in full. There are none without a daytime and a night. */
export function per24HoursOf(days: readonly ClinicDay[]) {
  const withDaytime = days.filter(({ daytime }) => daytime.isCounted);
  const withNight = days.filter(({ overnight }) => overnight.isCounted);
  const withBoth = withDaytime.filter(({ overnight }) => overnight.isCounted);
  if (withDaytime.length === 0 || withNight.length === 0) return null;

  const daytimeVoids = mean(withDaytime.map(({ daytime }) => daytime.voids));
  const overnightVoids = mean(withNight.map(({ overnight }) => overnight.voids));

  return {
    days: withDaytime.length,
    nights: withNight.length,
    areNightsFull: withNight.every(({ overnight }) => overnight.isFull),
    voids: daytimeVoids + overnightVoids,
    daytimeVoids,
    overnightVoids,
    leaks: mean(withDaytime.map(({ leaks }) => leaks)),
    intake: meanVolume(withDaytime.map(({ intake }) => intake)),
    voided: meanVolume(withBoth.map(({ voided }) => voided)),
    voidedOvernight: meanVolume(withNight.map(({ voidedOvernight }) => voidedOvernight)),
  };
}

/** A day with nothing measured stays out, since it was not a day of 0 mL. */
function meanVolume(totals: VolumeTotal[]): VolumeTotal {
  const known = totals.filter(({ volumeMl }) => volumeMl !== null);
  return {
    volumeMl: known.length > 0 ? mean(known.map(({ volumeMl }) => volumeMl ?? 0)) : null,
    measured: sum(known.map(({ measured }) => measured)),
    count: sum(known.map(({ count }) => count)),
  };
}
