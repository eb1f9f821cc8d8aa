import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { at, aVoid, day, localTime } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, tap } from "../../../test/user";
import { inMachineZone } from "../../../test/zones";
import { pickDateTime } from "../pickDateTime";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === "ios";
const picker = () => (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

async function openPicker(field) {
  await renderApp({
    entries: [aVoid(at("2027-01-05 01:00", 540))],
    prepare: (services) => services.pickDateTime.mockImplementation(pickDateTime),
  });
  await tap(/, Void/, field);
}

test("the time picker shows the entry's own clock, with no upper limit", async () => {
  await openPicker(/^Time/);

  expect(picker()).toMatchObject({
    mode: "time",
    timeZoneName: "UTC",
    value: new Date("2027-01-07T01:00Z"),
    maximumDate: undefined,
  });
});

test("a picked time reaches the entry's sheet", async () => {
  await openPicker(/^Time/);

  act(() => picker().onValueChange({}, new Date("2027-01-07T02:30Z")));
  if (isIos) await tap("Done");

  expect(control("Time, 02:30")).toBeOnTheScreen();
});

if (isIos) {
  test("the date picker shows the entry's own date, and ends with today", async () => {
    await openPicker(/^Date/);

    expect(picker()).toMatchObject({
      mode: "date",
      locale: "en-GB",
      timeZoneName: "UTC",
      value: new Date("2027-01-05T12:00Z"),
      maximumDate: new Date("2027-01-07T23:59:59.999Z"),
    });
  });

  test("the text cursor has Rill's accent", async () => {
    await renderApp();

    await tap("Leak");

    expect(screen.getByLabelText("Note (optional)")).toHaveProp("selectionColor", "#A34F2E");
  });

  test("a turn of the wheel is dropped on Cancel, and the entry's sheet stays", async () => {
    await openPicker(/^Time/);

    act(() => picker().onValueChange({}, new Date("2027-01-07T02:30Z")));
    await tap("Cancel");

    expect(control("Time, 01:00")).toBeOnTheScreen();
  });
} else {
  describe.each(["Pacific/Kiritimati", "Asia/Tokyo", "Pacific/Pago_Pago"])(
    "the calendar in %s",
    (zone) => {
      const onPick = jest.fn();
      const open = () =>
        pickDateTime({
          mode: "date",
          value: localTime("2027-01-05 12:00"),
          lastDay: day("2027-01-07"),
          onPick,
        });

      test("shows the entry's date, and ends with today", () => {
        inMachineZone(zone, () => {
          open();

          const { timeZoneName, value, maximumDate } = picker();
          expect([timeZoneName, value.getDate(), maximumDate.getDate()]).toEqual([undefined, 5, 7]);
        });
      });

      test("gives the date that was tapped", () => {
        inMachineZone(zone, () => {
          open();
          picker().onValueChange({}, new Date(2027, 0, 3, 12));
        });

        expect(onPick).toHaveBeenCalledWith(localTime("2027-01-03 12:00"));
      });
    },
  );
  test("a finger that bounces on the dialog's OK presses no key under it", async () => {
    await openPicker(/^Time/);

    act(() => picker().onValueChange({}, new Date("2027-01-07T02:30Z")));
    await tap("5");

    expect(screen.getByLabelText("No amount")).toBeOnTheScreen();
  });

  test("a dialog that fails to open shows an error", async () => {
    await openPicker(/^Time/);

    act(() => picker().onError(new Error("No activity")));

    expect(screen.getByText("Couldn't open the picker")).toBeOnTheScreen();
  });
}
