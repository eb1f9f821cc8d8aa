import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { PeriodReport } from "../src/chart/PeriodReport";
import { LOOKS } from "../src/report/plot/plot";
import { PlotView } from "../src/report/plot/PlotView";
import { palettes } from "../src/ui/tokens";

const HIDDEN_TOO = { includeHiddenElements: true };

function isOfHiddenPeriod(view: ReturnType<typeof summaryPage> | null): boolean {
  return (
    view !== null &&
    (view.type === PeriodReport ? !view.props.isShown : isOfHiddenPeriod(view.parent))
  );
}

/** The values of the bars that gifted-charts is given, by hour, on the screen that was opened last. */
export function barHeights(look: "voids" | "intake" = "voids"): Record<number, number> {
  const view = screen.UNSAFE_getAllByType(PlotView).findLast((plot) => !isOfHiddenPeriod(plot))!;
  const { data, width } = view.findByType(BarChart).props;
  const { plot } = view.props;
  const axis = look === "voids" ? plot.leftAxis : plot.rightAxis;
  const heights: Record<number, number> = {};
  let left = 0;
  for (const { value, barWidth, spacing, frontColor } of data) {
    if (value > 0 && frontColor === palettes.light[LOOKS[look].fill]) {
      heights[Math.floor((24 * left) / width)] = Number((value * axis.max).toFixed(6));
    }
    left += barWidth + spacing;
  }
  return heights;
}

/** The night bands as they are drawn, in hours: "22–24". */
export function shadedHours(): string[] {
  const hours = (percent: number) => Math.round(percent * 24) / 100;
  const bands = screen.getAllByTestId("night-band", HIDDEN_TOO);
  return bands
    .filter((band) => !isOfHiddenPeriod(band))
    .map((band) => {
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

/** The day rows, without their header. */
export function summaryTable(): string[][] {
  const columns = screen
    .queryAllByTestId("day-column", HIDDEN_TOO)
    .map((column) => summaryTexts(column).slice(1));
  return columns[0]?.map((_, row) => columns.map((cells) => cells[row] ?? "")) ?? [];
}
