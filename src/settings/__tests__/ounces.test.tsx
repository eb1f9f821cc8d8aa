import { screen } from "@testing-library/react-native";

import { summaryTexts } from "../../../test/chart";
import { aDrink, aVoid, jan, times } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { rows, tap, waitAMoment } from "../../../test/user";

async function inOunces(entries = []) {
  const app = await renderApp({ route: "/settings", entries });
  await tap("US fl oz", "Log");
  return app;
}

const chips = () => screen.getAllByText(/^\+/).map((chip) => chip.props.children);

test.each([
  ["typed", ["8"]],
  ["added from chips", ["Add 4 fl oz", "Add 4 fl oz"]],
])("8 fl oz, %s, is stored as 237 mL and reads back as 8", async (_, keys) => {
  const { stored } = await inOunces();

  await tap("Drink", ...keys, "Save");

  expect(stored()[0].volumeMl).toBe(237);
  expect(rows()).toEqual(["Today at 14:00, Water, 8 fl oz"]);
});

test("the keypad takes one decimal", async () => {
  await inOunces();

  await tap("Drink", "8", "Decimal point", "5", "5");

  expect(screen.getByLabelText("Amount, 8.5 fl oz")).toBeOnTheScreen();
});

test("the limit is given in ounces", async () => {
  await inOunces();

  await tap("Drink", ..."68");

  expect(screen.getByText("Max 67.6 fl oz")).toBeOnTheScreen();
});

test("the default chips become round ounces", async () => {
  await inOunces();

  await tap("Void", "Add details");

  expect(chips()).toEqual(["+2", "+4", "+8"]);
});

test("the default chips return with mL", async () => {
  await inOunces();

  await tap("Settings", "mL", "Log", "Drink");

  expect(chips()).toEqual(["+100", "+250", "+500"]);
});

test("saving without touching the amount keeps its mL", async () => {
  const { stored } = await inOunces([aVoid({ volumeMl: 250 })]);

  await tap(/, Void/, "Pad changed", "Save");

  expect(stored()).toMatchObject([{ volumeMl: 250, padChanged: true }]);
});

test("the stats are in ounces", async () => {
  await inOunces([aVoid({ volumeMl: 237 }), aDrink({ volumeMl: 355 })]);
  expect(screen.getByLabelText("12 fl oz intake")).toBeOnTheScreen();

  await tap("Chart");

  expect(screen.getByLabelText(/^Average void, 8 fl oz/)).toBeOnTheScreen();
});

test("every export stays in mL", async () => {
  const { shared } = await inOunces([aVoid({ volumeMl: 237 })]);

  for (const button of ["Chart", "Export", "Share CSV", "Share PDF"]) {
    await tap(button);
    await waitAMoment();
  }

  for (const text of [summaryTexts().join(), shared[0].text, shared[1].text]) {
    expect(text).toContain("237");
    expect(text).not.toContain("fl oz");
  }
});

test.each([
  ["Log", "32"],
  ["History", "0 voids · 32 fl oz intake"],
  ["Chart", "32 fl oz"],
])("on %s, four drinks of 8 fl oz total 32", async (tab, total) => {
  await inOunces(times(4, () => aDrink({ volumeMl: 237 })));

  await tap(tab);

  expect(screen.getByText(total)).toBeOnTheScreen();
});

test("an average in ounces is rounded once: 8 and 8.1 give 8.1", async () => {
  await inOunces([aVoid({ volumeMl: 237 }), aVoid({ volumeMl: 240 })]);

  await tap("Chart");

  expect(screen.getByLabelText(/^Average void, 8.1 fl oz/)).toBeOnTheScreen();
});

test("intake per day in ounces is rounded once too", async () => {
  await inOunces([aDrink({ ...jan("6 09:00"), volumeMl: 237 }), aDrink({ volumeMl: 240 })]);

  await tap("Chart", "Week");

  expect(screen.getByText(/8.1 fl oz.*over 2 days/)).toBeOnTheScreen();
});
