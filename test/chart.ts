import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { BarChart } from "react-native-gifted-charts";

const HIDDEN_TOO = { includeHiddenElements: true };

/** The props of the chart on the screen that was opened last. */
export function chartProps() {
  return screen.UNSAFE_getAllByType(BarChart).at(-1)?.props ?? {};
}

/** The bars that have a height, by hour. */
export function barHeights(): Record<number, number> {
  const bars: { value: number }[] = chartProps().data;
  return Object.fromEntries(
    bars.map(({ value }, hour) => [hour, value]).filter(([, value]) => value),
  );
}

/** The night bands as they are drawn, in hours: "22–24". */
export function shadedHours(): string[] {
  const hours = (percent: number) => Math.round(percent * 24) / 100;
  return screen.getAllByTestId("night-band", HIDDEN_TOO).map((band) => {
    const { left, width } = StyleSheet.flatten(band.props.style);
    return `${hours(parseFloat(left))}–${hours(parseFloat(left) + parseFloat(width))}`;
  });
}

/** The view that is captured as the summary image. */
export function summaryPage() {
  return screen.getByTestId("summary-page", HIDDEN_TOO);
}

export function summaryTexts(view = summaryPage()): string[] {
  return within(view)
    .getAllByText(/./, HIDDEN_TOO)
    .map((text) => text.props.children);
}

export function summaryTable(): string[][] {
  return screen.queryAllByTestId("day-row", HIDDEN_TOO).map((row) => summaryTexts(row));
}
