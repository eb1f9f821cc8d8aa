import { screen } from "@testing-library/react-native";

import { aDrink, aLeak, at, aVoid, voidAt } from "../../../test/entries";
import { aFile } from "../../../test/fakeServices";
import { writeBackup } from "../../../test/files";
import { renderApp } from "../../../test/renderApp";
import { drag, longPress, rows, tap, tapSlowly, type, wait } from "../../../test/user";

const renderHistory = (entries) => renderApp({ route: "/history", entries });

test("an empty diary says what to do", async () => {
  await renderHistory([]);

  expect(screen.getByText("No entries yet — tap Void on the Log tab.")).toBeOnTheScreen();
});

test("voids and drinks are interleaved, latest first", async () => {
  await renderHistory([
    aVoid(at("2027-01-06 23:10")),
    aDrink({ ...at("2027-01-07 07:30"), type: "coffee", volumeMl: 250 }),
    aVoid({ volumeMl: 180 }),
  ]);

  expect(rows()).toEqual([
    "Today at 09:00, Void, 180 mL",
    "Today at 07:30, Coffee, 250 mL",
    "Yesterday at 23:10, Void, not measured",
  ]);
});

test("a row has a badge for urgency, leak and pad", async () => {
  await renderHistory([aVoid({ urgency: 3, leak: "drops", padChanged: true })]);

  for (const badge of ["Strong urge", "Leak: drops", "Pad changed"]) {
    expect(screen.getByText(badge)).toBeOnTheScreen();
  }
});

test.each([
  ["2 voids · 1 leak · 1,700 mL intake", [aVoid(), aVoid(), aLeak(), aDrink({ volumeMl: 1700 })]],
  ["0 voids · 250 mL intake (1 of 2 measured)", [aDrink({ volumeMl: 250 }), aDrink()]],
  ["0 voids · 1 drink", [aDrink()]],
])("a day's heading can total %s", async (totals, entries) => {
  await renderHistory(entries);

  expect(screen.getByText(totals)).toBeOnTheScreen();
});

test("a change of time sorts the list again", async () => {
  const { pick } = await renderHistory([aVoid({ volumeMl: 100 }), aVoid(at("2027-01-07 10:00"))]);

  await tap(/at 09:00, Void/);
  await pick(/^Time/, "11:00");
  await tap("Save");

  expect(rows()[0]).toBe("Today at 11:00, Void, 100 mL");
});

test("an entry logged while History was hidden is there on return", async () => {
  await renderHistory([]);

  await tap("Log", "Void", "History");

  expect(rows()).toHaveLength(1);
});

test("a long press deletes", async () => {
  await renderHistory([aVoid()]);

  await longPress(/, Void/);

  expect(rows()).toEqual([]);
});

test("only a row that is swiped has a bin", async () => {
  const entry = aVoid();
  await renderHistory([entry, aDrink()]);

  await drag(`swipe-${entry.id}`, { translationX: -60 });

  expect(screen.getAllByTestId("bin")).toHaveLength(1);
});

test("a short swipe deletes nothing", async () => {
  const entry = aVoid();
  await renderHistory([entry]);

  await drag(`swipe-${entry.id}`, { translationX: -60 });

  expect(rows()).toHaveLength(1);
});

test("deletions at 0 s and 4 s can be undone until 6 s and 10 s", async () => {
  const drink = aDrink({ type: "tea", volumeMl: 250, note: "Green" });
  const { stored } = await renderHistory([aVoid(), drink]);

  await longPress(/, Void/);
  await wait(4000);
  await longPress(/, Tea/);
  expect(screen.getAllByText("Undo")).toHaveLength(2);

  await wait(5999);
  await tap("Undo");
  expect(stored()).toEqual([drink]);
});

describe("Go to date", () => {
  async function jumpTo(date) {
    const { pick } = await renderHistory(
      ["2019-03-02", "2021-06-15", "2027-01-07"].map((each) => aVoid(at(`${each} 09:00`))),
    );
    await pick("Go to date", date);
  }

  test("puts that day at the top", async () => {
    await jumpTo("2021-06-15");

    expect(rows()[0]).toContain("15 Jun 2021");
  });

  test("says so when the day has no entries, and shows the one before", async () => {
    await jumpTo("2022-01-01");

    expect(screen.getByText("No entries on 1 January 2022")).toBeOnTheScreen();
    expect(rows()[0]).toContain("15 Jun 2021");
  });

  test("shows the first day for a date before the diary", async () => {
    await jumpTo("2001-01-01");

    expect(rows()).toEqual([expect.stringContaining("2 Mar 2019")]);
  });

  test.each(["Back to latest", "Show later days"])("is left by %s", async (button) => {
    await jumpTo("2021-06-15");

    await tap(button);

    expect(rows()).toHaveLength(3);
  });
});

test.each(["/", "/history"])("a void and a drink with one id are two rows on %s", async (route) => {
  await renderApp({ route, entries: [aVoid({ id: "same" }), aDrink({ id: "same" })] });

  expect(rows()).toHaveLength(2);
});

test("a diary restored after Delete all opens at its latest date", async () => {
  const entries = [voidAt("1 09:00"), voidAt("7 09:00")];
  const { diary, services, pick } = await renderApp({ route: "/history", entries });
  services.pickFile.mockResolvedValue(aFile(writeBackup(diary)));
  await pick("Go to date", "2027-01-01");
  await tap("Settings", /^Delete all data/);
  type(/^Type DELETE/, "DELETE");

  await tapSlowly("Delete", /^Restore from backup/, "Restore", "History");

  expect(rows()).toHaveLength(2);
});
