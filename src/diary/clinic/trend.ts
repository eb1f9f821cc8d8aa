import { gather, mean } from "../lists";
import { type DayRange, periodRange } from "../ranges";

import type { ClinicDay, DayPart } from "./clinicDays";

const MOST_DAILY_STEPS = 92;

type TrendPart = { voids: number; isFull: boolean };

/** A day, or the mean day of a month. Only those with entries have a step. */
export type TrendStep = { dates: DayRange; daytime: TrendPart; overnight: TrendPart };

/** Daytime and overnight voids over time: a step a day or, for many days, a step a month. */
export function trendOf(days: readonly ClinicDay[]): {
  period: "day" | "month";
  steps: TrendStep[];
} {
  const period = days.length > MOST_DAILY_STEPS ? "month" : "day";
  const groups = gather(days, ({ date }) => periodRange(period, date).first);
  const steps = [...groups].map(([date, group]) => ({
    dates: periodRange(period, date),
    daytime: meanPart(group.map(({ daytime }) => daytime)),
    overnight: meanPart(group.map(({ overnight }) => overnight)),
  }));
  return { period, steps };
}

/** Over the parts that were logged in full or, if none was, over them all. */
function meanPart(parts: DayPart[]): TrendPart {
  const full = parts.filter(({ isFull }) => isFull);
  const isFull = full.length > 0;
  return { voids: mean((isFull ? full : parts).map(({ voids }) => voids)), isFull };
}
