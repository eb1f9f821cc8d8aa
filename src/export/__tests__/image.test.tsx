import { screen, within } from "@testing-library/react-native";
import { PixelRatio, useColorScheme } from "react-native";

import { threeDays } from "../../../dev/samples/threeDays";
import { summaryPage, summaryTable, summaryTexts } from "../../../test/chart";
import { at, aVoid, NOW, times } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, tap, waitAMoment } from "../../../test/user";

const renderWeek = (entries, options) =>
  renderApp({ route: "/export", entries, settings: { lastExportRangeDays: 7 }, ...options });

const textViews = () => within(summaryPage()).getAllByText(/./, { includeHiddenElements: true });

describe("of the three-day sample", () => {
  beforeEach(() => renderWeek(threeDays(NOW)));

  test("the heading gives the range, the first and last entry, and the night", () => {
    expect(summaryTexts().slice(0, 4)).toEqual([
      "Bladder diary summary",
      "1–7 January 2027 · 4 days with entries",
      "First entry 4 Jan 07:05, last 7 Jan 03:05.",
      "Night is 22:00–06:00.",
    ]);
  });

  test.each([
    "Voids per day|5.8|Daytime|4.0|Night|1.8|23 voids over 4 days covered|16 daytime, 7 night",
    "Average void|237 mL|19 of 23 measured|Largest void|410 mL",
    "Total intake|4,660 mL|14 of 15 measured|Total voided|4,510 mL|19 of 23 measured|1,165 mL",
    "Leaks|3|Pad changes|2|Urgency ≥3|5|Urgency: 0 none, 1 mild, 2 moderate, 3 strong, 4 couldn't wait.",
    "Not medical advice.",
  ])("the image says %s", (texts) => {
    expect(summaryTexts().join("|")).toContain(texts);
  });

  test("the table has a row a day", () => {
    expect(summaryTable()).toEqual([
      ["Date", "Daytime", "Night", "Voided mL", "Intake mL", "Leaks"],
      ["Mon 4", "6", "1", "1,400 (6 of 7)", "1,630", "0"],
      ["Tue 5", "5", "2", "1,140 (5 of 7)", "1,330 (4 of 5)", "2"],
      ["Wed 6", "5", "3", "1,560 (7 of 8)", "1,700", "0"],
      ["Thu 7", "0", "1", "410", "—", "1"],
    ]);
  });
});

test("an empty range says so, and gives no figures", async () => {
  await renderWeek([]);

  expect(summaryTexts()).toContain("No entries in this range.");
  expect(summaryTexts()).not.toContain("Voids per day");
});

test("a covered day without entries has a row of dashes", async () => {
  await renderWeek([aVoid(at("2027-01-01 09:00")), aVoid()]);

  expect(summaryTable()[2]).toEqual(["Sat 2", "—", "—", "—", "—", "—"]);
});

test("beyond 7 days, the fewest and most voids in a day replace the table", async () => {
  await renderWeek([aVoid(at("2026-12-31 09:00")), ...times(10, () => aVoid())]);

  await tap("All");

  expect(summaryTable()).toEqual([]);
  expect(summaryTexts()).toContain("Voids in a day with entries: fewest 1, most 10.");
});

test.each([2, 2.625, 3])(
  "at a density of %d, the view covers 1170×2532 pixels",
  async (density) => {
    const pixelRatio = jest.spyOn(PixelRatio, "get").mockReturnValue(density);
    const { services } = await renderWeek([]);
    await waitAMoment();
    pixelRatio.mockRestore();

    expect(summaryPage()).toHaveStyle({ width: 1170 / density, height: 2532 / density });
    expect(services.capturePng.mock.calls[0][2]).toEqual({ width: 1170, height: 2532 });
  },
);

test("no text in the image follows the phone's text size", async () => {
  await renderWeek(threeDays(NOW));

  expect(new Set(textViews().map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
});

test("the image is dark on white in the dark theme too", async () => {
  useColorScheme.mockReturnValue("dark");
  await renderWeek([]);
  useColorScheme.mockReturnValue("light");

  expect(screen.getByText("Export")).toHaveStyle({ color: "#EBE1D2" });
  expect(summaryPage()).toHaveStyle({ backgroundColor: "#FFFFFF" });
  expect(textViews()[0]).toHaveStyle({ color: "#1A1714" });
});

test("the file in the preview is the file that is shared", async () => {
  const { shared } = await renderWeek([aVoid()]);
  await waitAMoment();

  await tap("Share image");
  await waitAMoment();

  expect(screen.getByLabelText(/^Preview of/).props.source).toEqual({ uri: shared[0].uri });
});

test("the image of an earlier range cannot be shared while the next is made", async () => {
  await renderWeek([aVoid()]);
  await waitAMoment();

  await tap("Last 3 days");

  expect(control("Share image")).toBeDisabled();
});

test("a capture that fails says so, and Retry makes the image", async () => {
  await renderWeek([aVoid()], {
    prepare: ({ capturePng }) => capturePng.mockRejectedValueOnce(new Error("No view")),
  });
  await waitAMoment();
  expect(screen.getByText("Couldn't create image")).toBeOnTheScreen();

  await tap("Retry");
  await waitAMoment();

  expect(screen.getByLabelText(/^Preview of/)).toBeOnTheScreen();
});
