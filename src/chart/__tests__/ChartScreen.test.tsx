import { inspect } from "node:util";

import { screen } from "@testing-library/react-native";

import { markedNights } from "../../../dev/samples/markedNights";
import { threeDays } from "../../../dev/samples/threeDays";
import { barHeights, shadedHours } from "../../../test/chart";
import { aDrink, aLeak, at, aVoid, jan, NOW, times, voidAt } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, returnAt, tap, type } from "../../../test/user";
import { PlotView } from "../../report/plot/PlotView";

const renderChart = (entries, options) => renderApp({ route: "/chart", entries, ...options });

describe("the week of the three-day sample", () => {
  beforeEach(async () => {
    await renderChart(threeDays(NOW));
    await tap("Week");
  });

  test("has the sample's figures on its cards", () => {
    expect(screen.getAllByRole("group").map((figure) => figure.props["aria-label"])).toEqual([
      "Voids, 7.7",
      "Daytime, 5.3",
      "Overnight, 2.3",
      "Voided, 1,503+ mL",
      "Voided overnight, —",
      "Intake, 1,553+ mL",
      "Leaks, 1.0",
      "Mon 4, 6 daytime, 3 overnight, Voided 1,700+ mL, Intake 1,630 mL, 1 leak",
      "Tue 5, 5 daytime, 2 overnight, Voided 1,440+ mL, Intake 1,330+ mL, 1 leak",
      "Wed 6, 5 daytime, 2 overnight, Voided 1,370+ mL, Intake 1,700 mL, 1 leak",
      "Voids per day, 5.8",
      "Daytime, 4.0",
      "Night, 1.8",
      "Average void, 237 mL, 19 of 23 measured",
      "Largest void, 410 mL, of measured voids",
      "Total intake, 4,660 mL, 14 of 15 measured",
      "Total voided, 4,510 mL, 19 of 23 measured",
      "Leaks, 3",
      "Pad changes, 2",
      "Urgency ≥3, 5, of 19 rated",
    ]);
  });

  test("gives the count and the divisor of each per-day figure", () => {
    expect(screen.getByText("23 voids over 4 days covered")).toBeOnTheScreen();
    expect(screen.getByText("1,165 mL intake per day, over 4 days covered")).toBeOnTheScreen();
  });

  test("draws averages per day, unrounded", () => {
    expect(barHeights()).toMatchObject({ 1: 0.25, 9: 0.5, 14: 0.5, 17: 0.5 });
    expect(barHeights("intake")[10]).toBe(375);
  });

  test("can be read as text, hour by hour", async () => {
    await tap("Hour by hour");

    expect(screen.getAllByLabelText(/^\d\d:00, /)).toHaveLength(24);
    expect(screen.getByLabelText("01:00, night, 0.25 voids")).toBeOnTheScreen();
    expect(screen.getByLabelText("10:00, 0.25 voids, 375 mL intake")).toBeOnTheScreen();
  });
});

test("the week of the marked sample has its figures", async () => {
  await renderChart(markedNights(NOW));

  await tap("Week");

  expect(screen.getAllByRole("group").map((figure) => figure.props["aria-label"])).toEqual([
    "Voids, 8.7",
    "Daytime, 6.0",
    "Overnight, 2.7",
    "Voided, 1,820+ mL",
    "Voided overnight, 1,007 mL",
    "Intake, 1,893 mL",
    "Leaks, 1.0",
    "Mon 4, 6 daytime, 3 overnight, Voided 1,900 mL, Overnight 1,000 mL, Intake 1,850 mL",
    "Tue 5, 7 daytime, 3 overnight, Voided 1,910+ mL, Overnight 1,200 mL, Intake 2,000 mL, 2 leaks",
    "Wed 6, 5 daytime, 2 overnight, Voided 1,650 mL, Overnight 820 mL, Intake 1,830 mL, 1 leak",
    "Thu 7, (1) daytime, — overnight, Voided (140) mL",
    "Voids per day, 6.8",
    "Daytime, 4.5",
    "Night, 2.3",
    "Average void, 215 mL, 26 of 27 measured",
    "Largest void, 380 mL, of measured voids",
    "Total intake, 5,680 mL, 18 of 18 measured",
    "Total voided, 5,600 mL, 26 of 27 measured",
    "Leaks, 3",
    "Pad changes, 1",
    "Urgency ≥3, 5, of 21 rated",
  ]);
});

test("a night joins the figures when it ends, with no new entry", async () => {
  await renderChart(threeDays(NOW), { now: jan("7 03:10") });
  await tap("Week");
  expect(screen.getByText("3 days and 2 nights logged in full")).toBeOnTheScreen();

  await returnAt(jan("7 06:00"));

  expect(screen.getByText("3 days and 3 nights logged in full")).toBeOnTheScreen();
});

test("an urgency that was never answered is not recorded, and not 0", async () => {
  await renderChart([aVoid()]);

  expect(screen.getByLabelText("Urgency ≥3, —, not recorded")).toBeOnTheScreen();
});

test("Hour by hour splits the hour in which the night ends", async () => {
  await renderChart([voidAt("7 06:10"), voidAt("7 06:40"), voidAt("7 06:50")], {
    settings: { nightEndMin: 390 },
  });

  await tap("Hour by hour");

  expect(screen.getByLabelText("06:00, night, 1 void")).toBeOnTheScreen();
  expect(screen.getByLabelText("06:30, 2 voids")).toBeOnTheScreen();
});

test("an empty range says where the entries are, and goes there in one tap", async () => {
  await renderChart([aVoid(at("2026-11-20 09:00"))]);
  expect(screen.getByText("The nearest entries are on 20 November 2026.")).toBeOnTheScreen();

  await tap("Show them");

  expect(barHeights()).toEqual({ 9: 1 });
});

test("Today returns from any range", async () => {
  await renderChart([]);

  await tap("Month", "Previous month", "Previous month", "Today");

  expect(screen.getByText("January 2027")).toBeOnTheScreen();
});

test("Chart returns to today after Delete all", async () => {
  await renderChart([aVoid()]);
  await tap("Previous day", "Settings", /^Delete all data/);
  type(/^Type DELETE/, "DELETE");

  await tap("Delete", "Chart");

  expect(screen.getByLabelText("Choose a date, Today")).toBeOnTheScreen();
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

  expect(barHeights()).toEqual({});
  expect(screen.getByText("No entries in this range.")).toBeOnTheScreen();
  expect(screen.queryByText("VOIDS PER DAY")).toBeNull();
});

test("intake can be switched off", async () => {
  await renderChart([aDrink({ volumeMl: 250 })]);
  expect(barHeights("intake")).toEqual({ 9: 250 });

  await tap("Intake mL");

  expect(barHeights("intake")).toEqual({});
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
  ])("%s puts no NaN into a view's style", async (_, entries) => {
    await renderApp({ route, entries });

    const drawn = screen
      .UNSAFE_getAllByType(PlotView)
      .flatMap((plot) => plot.findAll((view) => typeof view.type === "string"))
      .map(({ props }) => inspect(props.style, { depth: null }))
      .join();

    expect(drawn).toContain("translateY");
    expect(drawn).not.toMatch(/NaN|Infinity/);
  });
});

test("from an empty week before the diary, one tap shows the whole diary", async () => {
  await renderChart([aVoid(at("2026-01-01 09:00")), ...threeDays(NOW)]);

  await tap("Week", "Previous week", "Show them");

  expect(screen.getByText("23 voids over 4 days covered")).toBeOnTheScreen();
});

test("a week with no full day heads its figures All entries", async () => {
  await renderChart([aVoid()]);

  await tap("Week");

  expect(screen.getByRole("heading", { name: /^All entries/i })).toBeOnTheScreen();
});
