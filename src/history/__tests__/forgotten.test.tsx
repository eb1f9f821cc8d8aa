import { jan } from "../../../test/entries";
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
