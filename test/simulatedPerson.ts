import { HOUR_MS } from "../src/diary/localTime";

import { aMark, aVoid, jan, times } from "./entries";

/** The hours, from a first midnight, at which a person gets up and goes to bed on each day. */
type Habits = { up: (day: number) => number; bed: (day: number) => number; random: () => number };

const FIRST_VOID_H = 0.3;

/** The ways in which people keep a diary, as the stretches of hours in which they log. */
export const WAYS_TO_LOG = {
  "from a morning to the fourth morning's first void": ({ up }) => [[up(0), up(3) + FIRST_VOID_H]],
  "from a morning to the third bedtime": ({ up, bed }) => [[up(0), bed(2)]],
  "for 72 hours from any time of day": ({ random }) =>
    [9 + random() * 11].map((start) => [start, start + 72]),
  "from an afternoon until they forget": ({ random }) => [[13 + random() * 5, 80 + random() * 70]],
  "on a weekend and a Wednesday": ({ up }) => [
    [up(0), up(2) + FIRST_VOID_H],
    [up(4), up(5) + FIRST_VOID_H],
  ],
  "for a day and a night on alternate days": ({ up }) =>
    [0, 2, 4].map((day) => [up(day), up(day + 1)]),
} satisfies Record<string, (habits: Habits) => [number, number][]>;

/** The diary of someone who passes urine as many times every day, at times that vary. */
export function simulatePerson(
  random: () => number,
  way: keyof typeof WAYS_TO_LOG,
  usesMarks: boolean,
) {
  const between = (from: number, to: number) => from + random() * (to - from);
  const around = (hour: number) => {
    const hours = times(9, (day) => day * 24 + hour + between(-0.5, 0.5));
    return (day: number) => hours[day] ?? Infinity;
  };
  const up = around(between(5.5, 9));
  const bed = around(between(21.5, 24.5));
  const daytimeVoids = Math.floor(between(5, 13));
  const overnightVoids = Math.floor(between(0, 5));

  const stretches: number[][] = WAYS_TO_LOG[way]({ up, bed, random });
  const isLogged = (hour: number) =>
    stretches.some(([from = 0, to = 0]) => from <= hour && hour <= to);
  const momentAt = (hour: number) => ({
    occurredAt: jan("1 00:00").occurredAt + Math.round(hour * HOUR_MS),
    tzOffsetMin: 0,
  });
  const logged = (hours: number[]) => hours.filter(isLogged).map(momentAt);

  const voidHours = times(8, (day) => [
    up(day) + between(0, FIRST_VOID_H),
    ...times(daytimeVoids - 2, () => between(up(day) + 1, bed(day) - 1)),
    bed(day) - between(0, FIRST_VOID_H),
    ...times(overnightVoids, () => between(bed(day) + 1, up(day + 1) - 1)),
  ]).flat();
  const marks = [
    ...logged(times(8, up)).map((moment) => aMark({ ...moment, type: "up" })),
    ...logged(times(8, bed)).map((moment) => aMark({ ...moment, type: "bed" })),
  ];

  return {
    voidsADay: daytimeVoids + overnightVoids,
    entries: [...logged(voidHours).map(aVoid), ...(usesMarks ? marks : [])],
  };
}
