import { fireEvent, screen } from "@testing-library/react-native";

import { voidAt } from "../../test/entries";
import { renderApp } from "../../test/renderApp";
import { control, rows, tap, tapSlowly, toasts } from "../../test/user";

const DAMAGE = new Error("database disk image is malformed");
const OTHER_FAILURE = new Error("disk I/O error");

const throwing = (failure) => () => {
  throw failure;
};

describe.each([
  ["opening the date picker", "lastDay", () => tap("Go to date")],
  ["going to a date", "dayReached", ({ pick }) => pick("Go to date", "2027-01-02")],
  ["showing later days", "dayReached", () => tap("Show later days")],
  ["scrolling down", "dayReached", () => fireEvent(screen.getByTestId("history"), "endReached")],
])("%s in History", (_, read, act) => {
  async function failWith(error) {
    const entries = [voidAt("1 09:00"), voidAt("7 09:00")];
    let reading;
    const prepare = ({ openDiary }) => (reading = jest.spyOn(openDiary(), read));
    const app = await renderApp({ route: "/history", entries, prepare });
    await app.pick("Go to date", "2027-01-01");
    reading.mockImplementation(throwing(error));
    await act(app);
  }

  test("offers Repair if it meets damage", async () => {
    await failWith(DAMAGE);

    expect(control("Repair diary")).toBeOnTheScreen();
  });

  test("says so if it fails in another way", async () => {
    await failWith(OTHER_FAILURE);

    expect(toasts()).toEqual(["Couldn't read your diary"]);
  });
});

test.each(["openDiary", "removeExportedFiles"])(
  "the cause of a failure of %s at launch is reported to the developer",
  async (service) => {
    const { services } = await renderApp({
      prepare: (phone) => phone[service].mockImplementation(throwing(OTHER_FAILURE)),
    });

    expect(services.reportError).toHaveBeenCalledWith(OTHER_FAILURE);
  },
);

test("a failed read after a saved setting says so", async () => {
  const { diary } = await renderApp({ route: "/export" });
  jest.spyOn(diary, "presets").mockImplementation(throwing(OTHER_FAILURE));

  await tap("Last 7 days");

  expect(toasts()).toEqual(["Couldn't read your diary"]);
});

test("a void that is retried after damage has stopped a screen shows at once", async () => {
  let reading;
  const prepare = ({ openDiary }) => (reading = jest.spyOn(openDiary(), "entriesIn"));
  const { diary, services } = await renderApp({ entries: [voidAt("7 09:00")], prepare });
  services.repairDiary.mockReturnValue(1);
  diary.failNextWrite();
  reading.mockImplementation(throwing(DAMAGE));
  const reactsReport = jest.spyOn(console, "error").mockImplementation(() => {});
  await tap("Void", "History");
  reactsReport.mockRestore();
  reading.mockRestore();

  await tapSlowly("Repair diary", "Continue", "Retry");

  expect(rows()).toHaveLength(2);
});
