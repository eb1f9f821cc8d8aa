import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { at, aVoid } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, tap } from "../../../test/user";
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

test("the date picker shows the entry's own date, and ends with today", async () => {
  await openPicker(/^Date/);

  expect(picker()).toMatchObject({
    mode: "date",
    timeZoneName: "UTC",
    value: new Date("2027-01-05T12:00Z"),
    maximumDate: new Date("2027-01-07T23:59:59.999Z"),
  });
});

test("a picked time reaches the entry's sheet", async () => {
  await openPicker(/^Time/);

  act(() => picker().onValueChange({}, new Date("2027-01-07T02:30Z")));
  if (isIos) await tap("Done");

  expect(control("Time, 02:30")).toBeOnTheScreen();
});

if (isIos) {
  test("a turn of the wheel is dropped on Cancel, and the entry's sheet stays", async () => {
    await openPicker(/^Time/);

    act(() => picker().onValueChange({}, new Date("2027-01-07T02:30Z")));
    await tap("Cancel");

    expect(control("Time, 01:00")).toBeOnTheScreen();
  });
} else {
  test("a dialog that fails to open shows an error", async () => {
    await openPicker(/^Time/);

    act(() => picker().onError(new Error("No activity")));

    expect(screen.getByText("Couldn't open the picker")).toBeOnTheScreen();
  });
}
