import { dayOf, type LocalTime, localTimeAt, minuteOf } from "../diary/localTime";
import { t } from "../i18n/t";
import { Wrap } from "../ui/Wrap";

import { DayField, MinuteField } from "./PickerFields";

type Props = { time: LocalTime; onChange: (time: LocalTime) => void };

/** Two controls, because Android has no picker for a date and a time together. */
export function WhenFields({ time, onChange }: Props) {
  const day = dayOf(time);
  const minute = minuteOf(time);

  return (
    <Wrap>
      <DayField
        label={t("entry.date")}
        value={day}
        onChange={(picked) => onChange(localTimeAt(picked, minute))}
      />
      <MinuteField
        label={t("entry.time")}
        value={minute}
        onChange={(picked) => onChange(localTimeAt(day, picked))}
      />
    </Wrap>
  );
}
