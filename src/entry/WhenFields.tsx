import { dayOf, type LocalTime, localTimeAt, minuteOf } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Wrap } from "../ui/Wrap";

import { DayField, MinuteField } from "./PickerFields";

type Props = { time: LocalTime; error: string | null; onChange: (time: LocalTime) => void };

/** Two controls, because Android has no picker for a date and a time together. */
export function WhenFields({ time, error, onChange }: Props) {
  const { t } = useLocale();
  const { today } = usePresent();
  const day = dayOf(time);
  const minute = minuteOf(time);

  return (
    <>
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
      {error && (
        <>
          <ErrorText message={error} />
          <Button
            label={t("entry.makeYesterday")}
            variant="accent"
            onPress={() => onChange(localTimeAt(today - 1, minute))}
          />
        </>
      )}
    </>
  );
}
