import type { Entry, Moment } from "../../src/diary/entry";

import { type WrittenDay, writtenDiary } from "./writtenDiary";

const DAYS: WrittenDay[] = [
  {
    "07:05": { volumeMl: 350, urgency: 2 },
    "07:30": { kind: "intake", type: "coffee", volumeMl: 250 },
    "09:10": { volumeMl: 180, urgency: 1 },
    "10:30": { kind: "intake", type: "water", volumeMl: 500 },
    "11:20": { volumeMl: 220, urgency: 3 },
    "12:45": { kind: "intake", type: "soup", volumeMl: 300 },
    "14:00": {},
    "16:10": { kind: "intake", type: "tea", volumeMl: 250 },
    "17:05": { volumeMl: 240, urgency: 1 },
    "19:30": { kind: "intake", type: "alcohol", volumeMl: 330 },
    "20:40": { volumeMl: 260, urgency: 2 },
    "22:00": { volumeMl: 150, urgency: 0 },
  },
  {
    "02:15": { volumeMl: 300, urgency: 3, leak: "drops", padChanged: true },
    "05:59": {},
    "07:20": { kind: "intake", type: "coffee", volumeMl: 250 },
    "08:05": { volumeMl: 200, urgency: 2 },
    "10:15": { kind: "intake", type: "water", volumeMl: 500 },
    "10:50": {
      volumeMl: 160,
      urgency: 4,
      leak: "moderate",
      padChanged: true,
      note: 'On the bus, said "not now"',
    },
    "13:10": { kind: "intake", type: "soda", volumeMl: 330 },
    "14:25": { volumeMl: 250, urgency: 1 },
    "16:00": { kind: "intake", type: "tea" },
    "17:30": {},
    "19:15": { kind: "intake", type: "water", volumeMl: 250 },
    "21:10": { volumeMl: 230, urgency: 1 },
  },
  {
    "01:40": { volumeMl: 320, urgency: 2 },
    "04:30": { volumeMl: 280, urgency: 2 },
    "06:00": { volumeMl: 140, urgency: 1 },
    "07:25": { kind: "intake", type: "coffee", volumeMl: 250 },
    "09:00": { volumeMl: 190, urgency: 3 },
    "10:40": { kind: "intake", type: "water", volumeMl: 500 },
    "12:15": { volumeMl: 210, urgency: 1 },
    "13:00": { kind: "intake", type: "soup", volumeMl: 300 },
    "15:45": {},
    "16:20": { kind: "intake", type: "tea", volumeMl: 250 },
    "19:05": { volumeMl: 250, urgency: 2 },
    "20:30": { kind: "intake", type: "water", volumeMl: 400 },
    "23:10": { volumeMl: 170, urgency: 1 },
  },
  {
    "03:05": { volumeMl: 410, urgency: 3, leak: "drops" },
  },
];

/** An invented 72-hour diary that touches four dates, the last of them the date of `now`. */
export function threeDays(now: Moment): Entry[] {
  return writtenDiary(DAYS, now);
}
