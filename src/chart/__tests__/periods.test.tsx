import { screen } from "@testing-library/react-native";

import { barHeights } from "../../../test/chart";
import { aDrink, at, aVoid } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { localeOf } from "../../../test/texts";
import { control, tap } from "../../../test/user";

test("choosing a period reads nothing, since it was drawn beforehand", async () => {
  const { diary } = await renderApp({ entries: [aVoid()] });
  const read = jest.spyOn(diary, "factsIn");
  await tap("Chart");
  expect(read).toHaveBeenCalledTimes(3);

  await tap("Month", "Week", "Day");

  expect(read).toHaveBeenCalledTimes(3);
});

test("a period that was hidden while a void was logged counts it", async () => {
  await renderApp({ route: "/chart", entries: [aVoid()] });

  await tap("Log", "Void", "Chart", "Month");

  expect(screen.getByLabelText("Voids per day, 2")).toBeOnTheScreen();
});

test("a hidden period follows the arrows", async () => {
  await renderApp({ route: "/chart", entries: [aVoid(at("2026-12-31 09:00")), aVoid()] });

  await tap("Week", "Previous week", "Day");

  expect(barHeights()).toEqual({ 9: 1 });
});

test("intake that was switched off stays off in another period", async () => {
  await renderApp({ route: "/chart", entries: [aDrink({ volumeMl: 200 })] });

  await tap("Intake mL", "Week");

  expect(barHeights("intake")).toEqual({});
});

test("Hour by hour stays open in another period", async () => {
  await renderApp({ route: "/chart", entries: [aVoid()] });

  await tap("Hour by hour", "Week");

  expect(control("Hour by hour")).toBeExpanded();
});

test("a hidden period follows a change of language", async () => {
  await renderApp({ route: "/chart", entries: [aVoid()] });
  const { t } = localeOf("de");

  await tap("Settings", /^Language/, "Deutsch", t("tabs.chart"), t("chart.periods.week"));

  expect(screen.getByLabelText(`${t("stats.voidsPerDay")}, 1`)).toBeOnTheScreen();
});

test("only the period that is shown has a button, since Reanimated warns of a hidden one", async () => {
  await renderApp({ route: "/chart", entries: [aVoid(at("2026-01-01 09:00"))] });

  expect(screen.getAllByText("Show them", { includeHiddenElements: true })).toHaveLength(1);
});

test("a week across two months has a short title", async () => {
  await renderApp({ route: "/chart", now: at("2027-01-04 09:00") });

  await tap("Week");

  expect(screen.getByText("29 Dec 2026 – 4 Jan")).toBeOnTheScreen();
});
