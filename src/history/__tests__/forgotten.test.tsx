import { jan, voidAt } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, returnAt, rows, tap } from "../../../test/user";

test.each([
  ["Void", "Save", "Void, not measured"],
  ["Drink", "Save without amount", "Water, not measured"],
  ["Leak", "Save", "Leak, Drops"],
  ["Got up", "Save", "Got up"],
  ["Going to bed", "Save", "Going to bed"],
])("a forgotten %s is added from History", async (kind, save, row) => {
  const { pick } = await renderApp({ route: "/history" });

  await tap("Add entry", kind);
  await pick(/^Time/, "09:30");
  await tap(save);

  expect(rows()).toEqual([`Today at 09:30, ${row}`]);
});

test("Cancel leaves no void behind", async () => {
  const { stored } = await renderApp({ route: "/history" });

  await tap("Add entry", "Void", "Cancel");

  expect(stored()).toEqual([]);
});

describe("after one on an earlier date", () => {
  beforeEach(async () => {
    const { pick } = await renderApp({ route: "/history" });
    await tap("Add entry", "Void");
    await pick(/^Date/, "2027-01-03");
    await tap("Save");
  });

  test("the next keeps that date", async () => {
    await tap("Add entry", "Leak");

    expect(control("Date, 3 Jan")).toBeOnTheScreen();
  });

  test("one that comes hours later starts from today", async () => {
    await returnAt(jan("7 21:00"));

    await tap("Add entry", "Leak");

    expect(control("Date, Today")).toBeOnTheScreen();
  });

  test("the next day starts from that day", async () => {
    await returnAt(jan("8 09:00"));

    await tap("Add entry", "Leak");

    expect(control("Date, Today")).toBeOnTheScreen();
  });

  test("a later visit to History starts from today", async () => {
    await tap("Log", "History", "Add entry", "Leak");

    expect(control("Date, Today")).toBeOnTheScreen();
  });
});

describe("after Go to date", () => {
  async function goTo(date) {
    const entries = [voidAt("1 09:00"), voidAt("4 09:00")];
    const { pick } = await renderApp({ route: "/history", entries });
    await pick("Go to date", date);
  }

  test.each([
    ["a date with entries", "2027-01-01", "1 Jan"],
    ["a date with none", "2027-01-02", "2 Jan"],
    ["the diary's last date", "2027-01-04", "4 Jan"],
    ["a date after that", "2027-01-05", "5 Jan"],
  ])("an entry starts on %s", async (_, date, shown) => {
    await goTo(date);

    await tap("Add entry", "Leak");

    expect(control(`Date, ${shown}`)).toBeOnTheScreen();
  });

  test("today moves on at midnight", async () => {
    await goTo("2027-01-07");
    await returnAt(jan("8 09:00"));

    await tap("Add entry", "Leak");

    expect(control("Date, Today")).toBeOnTheScreen();
  });

  test("Show later days keeps the date", async () => {
    await goTo("2027-01-01");

    await tap("Show later days", "Add entry", "Leak");

    expect(control("Date, 1 Jan")).toBeOnTheScreen();
  });

  test("Back to latest starts it from today again", async () => {
    await goTo("2027-01-02");

    await tap("Back to latest", "Add entry", "Leak");

    expect(control("Date, Today")).toBeOnTheScreen();
  });

  test("a later visit to the top of History starts it from today again", async () => {
    await goTo("2027-01-05");

    await tap("Log", "History", "Add entry", "Leak");

    expect(control("Date, Today")).toBeOnTheScreen();
  });
});
