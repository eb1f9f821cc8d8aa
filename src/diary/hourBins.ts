import type { EntryFacts } from "./entry";
import { lastIndexUpTo } from "./lists";
import { DAY_MINUTES, localMinuteOf } from "./localTime";
import { type NightWindow, overlapsNight } from "./night";

/** `voids` and `intakeMl` are per day covered, so over one day they are plain totals. */
export type HourBin = { startMin: number; voids: number; intakeMl: number; isNight: boolean };

const HOUR_STARTS = Array.from({ length: 24 }, (_, hour) => hour * 60);

export function binByHour(entries: readonly EntryFacts[], night: NightWindow, daysCovered: number) {
  return binAt(HOUR_STARTS, entries, night, daysCovered);
}

/** The same, but an hour in which the night starts or ends is two bins, one on each side. */
export function binByHourAndNight(
  entries: readonly EntryFacts[],
  night: NightWindow,
  daysCovered: number,
) {
  const starts = new Set([...HOUR_STARTS, night.nightStartMin, night.nightEndMin]);
  return binAt(
    [...starts].sort((a, b) => a - b),
    entries,
    night,
    daysCovered,
  );
}

function binAt(
  starts: number[],
  entries: readonly EntryFacts[],
  night: NightWindow,
  daysCovered: number,
): HourBin[] {
  const sums = starts.map((startMin) => ({ startMin, voids: 0, intakeMl: 0 }));
  for (const entry of entries) {
    const bin = sums[lastIndexUpTo(starts, localMinuteOf(entry))];
    if (bin && entry.kind === "void") bin.voids++;
    if (bin && entry.kind === "intake") bin.intakeMl += entry.volumeMl ?? 0;
  }

  return sums.map(({ startMin, voids, intakeMl }, index) => ({
    startMin,
    voids: voids / daysCovered,
    intakeMl: intakeMl / daysCovered,
    isNight: overlapsNight(startMin, starts[index + 1] ?? DAY_MINUTES, night),
  }));
}
