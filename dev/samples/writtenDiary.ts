import { type Entry, type Moment, newEntry } from "../../src/diary/entry";
import { localDayOf, localTimeAt, MINUTE_MS } from "../../src/diary/localTime";

/** One date's entries by time. An entry is a void unless it names its kind. */
export type WrittenDay = Record<string, Partial<Entry>>;

/** The entries of consecutive dates, the last of them the date of `now`. */
export function writtenDiary(days: WrittenDay[], now: Moment): Entry[] {
  const { tzOffsetMin } = now;
  const firstDay = localDayOf(now) - (days.length - 1);

  return days.flatMap((entries, index) =>
    Object.entries(entries).map(([time, fields]) => {
      const minute = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
      const occurredAt = localTimeAt(firstDay + index, minute) - tzOffsetMin * MINUTE_MS;
      const id = `sample-${index}-${time}`;
      return Object.assign(
        newEntry(fields.kind ?? "void", id, { occurredAt, tzOffsetMin }),
        fields,
      );
    }),
  );
}
