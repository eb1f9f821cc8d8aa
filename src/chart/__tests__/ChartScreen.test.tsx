import { inspect } from "node:util";

import { screen } from "@testing-library/react-native";

import { threeDays } from "../../../dev/samples/threeDays";
import { barHeights, chartProps, shadedHours } from "../../../test/chart";
import { aDrink, aLeak, at, aVoid, NOW, times } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, tap } from "../../../test/user";

const renderChart = (entries, options) => renderApp({ route: "/chart", entries, ...options });

describe("the week of the three-day sample", () => {
  beforeEach(async () => {
    await renderChart(threeDays(NOW));
    await tap("Week");
  });

  test("has the sample's figures on its cards", () => {
    expect(screen.getAllByRole("group").map((figure) => figure.props["aria-label"])).toEqual([
      "Voids per day, 5.8",
      "Daytime, 4.0",
      "Night, 1.8",
      "Average void, 237 mL, 19 of 23 measured",
      "Largest void, 410 mL, of measured voids",
      "Total intake, 4,660 mL, 14 of 15 measured",
      "Total voided, 4,510 mL, 19 of 23 measured",
      "Leaks, 3",
      "Pad changes, 2",
      "Urgency ≥3, 5",
    ]);
  });

  test("gives the count and the divisor of each per-day figure", () => {
    expect(screen.getByText("23 voids over 4 days covered")).toBeOnTheScreen();
    expect(screen.getByText("1,165 mL intake per day, over 4 days covered")).toBeOnTheScreen();
  });

  test("draws averages per day, unrounded", () => {
    expect(barHeights()).toMatchObject({ 1: 0.25, 9: 0.5, 14: 0.5, 17: 0.5 });
    expect(chartProps().lineData[10].value).toBe(375);
  });

  test("can be read as text, hour by hour", async () => {
    await tap("Hour by hour");

    expect(screen.getAllByLabelText(/^\d\d:00, /)).toHaveLength(24);
    expect(screen.getByLabelText("01:00, night, 0.25 voids")).toBeOnTheScreen();
    expect(screen.getByLabelText("10:00, 0.25 voids, 375 mL intake")).toBeOnTheScreen();
  });
});

test("days without entries are counted, and the card says so", async () => {
  const entries = times(24, (index) => aVoid(at(`2025-06-0${1 + (index % 3) * 3} 09:00`)));
  await renderChart(entries, { now: at("2025-06-07 12:00") });

  await tap("Week");

  expect(screen.getByLabelText("Voids per day, 3.4")).toBeOnTheScreen();
  expect(screen.getByText("24 voids over 7 days covered, 3 with entries")).toBeOnTheScreen();
});

test("with nothing measured, the average is a dash", async () => {
  await renderChart([aVoid()]);

  expect(screen.getByLabelText("Average void, —, 0 of 1 measured")).toBeOnTheScreen();
});

test("an empty range has an empty chart, a message and no figures", async () => {
  await renderChart([]);

  expect(chartProps().data).toHaveLength(24);
  expect(screen.getByText("No entries in this range.")).toBeOnTheScreen();
  expect(screen.queryByText("Voids per day")).toBeNull();
});

test("the intake line can be switched off", async () => {
  await renderChart([aDrink({ volumeMl: 250 })]);
  expect(chartProps().showLine).toBe(true);

  await tap("Intake mL");

  expect(chartProps().showLine).toBe(false);
});

test("a night of 22:30–06:15 shades half of bin 22 and a quarter of bin 6", async () => {
  await renderChart([], { settings: { nightStartMin: 1350, nightEndMin: 375 } });

  expect(shadedHours()).toEqual(["0–6.25", "22.5–24"]);
});

test.each([
  ["Day", "Yesterday"],
  ["Week", "25–31 December 2026"],
  ["Month", "December 2026"],
])("a step back from this %s is %s", async (period, title) => {
  await renderChart([]);

  await tap(period, /^Previous/);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test("there is no stepping past today", async () => {
  await renderChart([]);

  await tap("Previous day", "Next day");

  expect(control("Next day")).toBeDisabled();
});

test("the range's title picks a date", async () => {
  const { pick } = await renderChart([aVoid(at("2019-03-02 09:00"))]);

  await pick(/^Choose a date/, "2019-03-02");

  expect(barHeights()).toEqual({ 9: 1 });
});

describe.each(["/chart", "/export"])("on %s", (route) => {
  test.each([
    ["an empty diary", []],
    ["voids only", [aVoid({ volumeMl: 200 })]],
    ["drinks only", [aDrink({ volumeMl: 200 })]],
    ["nothing measured", [aVoid(), aDrink(), aLeak()]],
  ])("%s puts no NaN into an SVG prop", async (_, entries) => {
    await renderApp({ route, entries });

    const drawn = screen.UNSAFE_root.findAll(({ type }) => /^RNSVG/.test(type))
      .map(({ props: { children, ...props } }) => inspect(props))
      .join();

    expect(drawn).toContain("strokeDasharray");
    expect(drawn).not.toMatch(/NaN|Infinity/);
  });
});
