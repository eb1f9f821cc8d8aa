import { runInThisContext } from "node:vm";

import type { Zone } from "../src/diary/retime";

export const LONDON = zoneNamed("Europe/London");
export const NEW_YORK = zoneNamed("America/New_York");
export const LOS_ANGELES = zoneNamed("America/Los_Angeles");
export const TOKYO = zoneNamed("Asia/Tokyo");

/** A real zone, with its clock changes, from Node's own database. */
function zoneNamed(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longOffset" });
  return (instant) => {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
    return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}

/** Runs `work` while `Date` itself believes that it is in another zone. */
export function inMachineZone<Result>(timeZone: string, work: () => Result): Result {
  // Jest gives each test a copy of `process.env`, and only the original moves the zone.
  const env: NodeJS.ProcessEnv = runInThisContext("process.env");
  const original = env.TZ;
  env.TZ = timeZone;
  try {
    return work();
  } finally {
    env.TZ = original;
  }
}
