import type { Entry, Moment } from "../../src/diary/entry";

import { type WrittenDay, writtenDiary } from "./writtenDiary";

const DAYS: WrittenDay[] = [
  {
    "07:10": { kind: "mark", type: "up" },
    "07:15": { volumeMl: 280, urgency: 2 },
    "07:45": { kind: "intake", type: "tea", volumeMl: 300 },
    "10:20": { volumeMl: 150, urgency: 1 },
    "10:40": { kind: "intake", type: "coffee", volumeMl: 200 },
    "12:50": { kind: "intake", type: "water", volumeMl: 400 },
    "13:30": { volumeMl: 170 },
    "15:45": { kind: "intake", type: "tea", volumeMl: 300 },
    "16:50": { volumeMl: 160 },
    "18:30": { kind: "intake", type: "soup", volumeMl: 350 },
    "19:40": { volumeMl: 180, urgency: 1 },
    "20:45": { kind: "intake", type: "tea", volumeMl: 300 },
    "22:50": { volumeMl: 120, urgency: 0 },
    "23:00": { kind: "mark", type: "bed" },
  },
  {
    "01:20": { volumeMl: 310, urgency: 3 },
    "03:45": { volumeMl: 290, urgency: 2 },
    "06:10": { volumeMl: 240, urgency: 2 },
    "07:40": { kind: "mark", type: "up" },
    "07:45": { volumeMl: 160, urgency: 1 },
    "08:10": { kind: "intake", type: "tea", volumeMl: 300 },
    "09:30": { kind: "leak", activity: "cough", leak: "drops" },
    "10:35": { kind: "intake", type: "coffee", volumeMl: 200 },
    "11:05": { volumeMl: 140 },
    "12:40": { kind: "intake", type: "water", volumeMl: 400 },
    "13:50": { note: "At the library" },
    "14:30": { kind: "mark", type: "bed" },
    "15:20": { kind: "mark", type: "up" },
    "15:40": { kind: "intake", type: "tea", volumeMl: 300 },
    "16:40": {
      activity: "on_the_way",
      volumeMl: 190,
      urgency: 4,
      leak: "moderate",
      padChanged: true,
    },
    "19:00": { kind: "intake", type: "alcohol", volumeMl: 500 },
    "19:55": { volumeMl: 210, urgency: 2 },
    "20:50": { kind: "intake", type: "tea", volumeMl: 300 },
    "21:15": { volumeMl: 150, urgency: 1 },
    "22:30": { kind: "mark", type: "bed" },
    "22:38": { volumeMl: 90, urgency: 0 },
    "23:50": { volumeMl: 330, urgency: 3 },
  },
  {
    "01:55": { volumeMl: 360, urgency: 3 },
    "04:30": { volumeMl: 280, urgency: 2 },
    "07:02": { volumeMl: 230, urgency: 2 },
    "07:10": { kind: "mark", type: "up" },
    "07:40": { kind: "intake", type: "tea", volumeMl: 300 },
    "10:30": { volumeMl: 160 },
    "10:45": { kind: "intake", type: "coffee", volumeMl: 200 },
    "11:15": { kind: "leak", activity: "cough", leak: "drops" },
    "12:55": { kind: "intake", type: "water", volumeMl: 400 },
    "14:20": { volumeMl: 200, urgency: 1 },
    "15:50": { kind: "intake", type: "tea", volumeMl: 300 },
    "18:20": { kind: "intake", type: "water", volumeMl: 330 },
    "19:10": { volumeMl: 210 },
    "20:40": { kind: "intake", type: "tea", volumeMl: 300 },
    "23:55": { volumeMl: 170, urgency: 0 },
  },
  {
    "00:10": { kind: "mark", type: "bed" },
    "03:05": { volumeMl: 380, urgency: 3 },
    "06:20": { volumeMl: 300, urgency: 2 },
    "08:00": { kind: "mark", type: "up" },
    "08:05": { volumeMl: 140, urgency: 1 },
  },
];

/** An invented 72-hour diary with marks: a nap, a void just after bed and one just before getting up. */
export function markedNights(now: Moment): Entry[] {
  return writtenDiary(DAYS, now);
}
