import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, StyleSheet, useColorScheme } from "react-native";

import {
  dayOf,
  endOf,
  type LocalDay,
  localTimeAt,
  localTimeOf,
  MINUTE_MS,
  NOON_MIN,
} from "../diary/localTime";
import { LANGUAGES } from "../i18n/languages";
import { useLocale } from "../i18n/LocaleProvider";
import type { DateTimeRequest } from "../services/services";
import { usePhoneLocale } from "../services/useLocaleFor";
import { PickerSheet } from "../ui/sheet/PickerSheet";
import { openSheet } from "../ui/sheet/sheets";
import { useColors } from "../ui/theme";
import { noteOtherTouch } from "../ui/useSteadyPress";

import { clock } from "./clock";

/** Android has a dialog of its own. On iOS the picker is a view, which goes in a sheet. */
export function pickDateTime(request: DateTimeRequest): void {
  if (Platform.OS === "android") {
    openAndroidDialog(request);
  } else {
    openSheet(
      <PickerSheet title={request.title} initial={request.value} onDone={request.onPick}>
        {(value, onPick) => <IosPicker {...request} value={value} onPick={onPick} />}
      </PickerSheet>,
    );
  }
}

function openAndroidDialog(request: DateTimeRequest): void {
  const props = request.mode === "date" ? androidCalendarProps(request) : pickerProps(request);
  DateTimePickerAndroid.open({
    ...props,
    onValueChange(event, date) {
      noteOtherTouch();
      props.onValueChange(event, date);
    },
    onDismiss: noteOtherTouch,
    onError: request.onError,
  });
}

function IosPicker(request: DateTimeRequest) {
  const colors = useColors();
  const { language } = useLocale();
  // The region says on which day a week starts.
  const calendarTag = [LANGUAGES[language].tag, usePhoneLocale().region].filter(Boolean).join("-");
  const themeVariant = useColorScheme() === "dark" ? "dark" : "light";

  return (
    <DateTimePicker
      {...pickerProps(request)}
      // iOS sets a time on a wheel in every style, and this one is large and needs no extra tap.
      display={request.mode === "date" ? "inline" : "spinner"}
      // A locale would also override the phone's choice of 12 or 24 hours, so the wheel gets none.
      locale={request.mode === "date" ? calendarTag : undefined}
      themeVariant={themeVariant}
      accentColor={colors.accent}
      style={styles.picker}
    />
  );
}

/** A local time read as UTC shows the entry's own clock, whichever zone the phone is in now. */
function pickerProps({ mode, value, lastDay, onPick }: DateTimeRequest) {
  return {
    mode,
    timeZoneName: "UTC",
    value: new Date(value),
    maximumDate: lastDay === undefined ? undefined : new Date(endOf(lastDay)),
    onValueChange: (_event: unknown, date: Date) => onPick(date.getTime()),
  };
}

/** Android's calendar reads its last day in the phone's zone, so all of it is given in that zone. */
function androidCalendarProps({ mode, value, lastDay, onPick }: DateTimeRequest) {
  function atNoon(day: LocalDay): Date {
    const noon = localTimeAt(day, NOON_MIN);
    return new Date(noon - clock.zone(noon) * MINUTE_MS);
  }

  return {
    mode,
    value: atNoon(dayOf(value)),
    maximumDate: lastDay === undefined ? undefined : atNoon(lastDay),
    onValueChange(_event: unknown, date: Date) {
      const occurredAt = date.getTime();
      onPick(localTimeOf({ occurredAt, tzOffsetMin: clock.zone(occurredAt) }));
    },
  };
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
