import { screen, within } from "@testing-library/react-native";
import { PixelRatio, useColorScheme } from "react-native";

import { markedNights } from "../../../dev/samples/markedNights";
import { threeDays } from "../../../dev/samples/threeDays";
import { barHeights, summaryPage, summaryTable, summaryTexts } from "../../../test/chart";
import { aDrink, aVoid, jan, NOW, times, usualDays } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, returnAt, tap, tapSlowly, toasts, waitAMoment } from "../../../test/user";
import { PlotView } from "../../report/plot/PlotView";

const renderWeek = (entries, options) =>
  renderApp({ route: "/export", entries, settings: { lastExportRangeDays: 7 }, ...options });

const textViews = () => within(summaryPage()).getAllByText(/./, { includeHiddenElements: true });

describe("of the three-day sample", () => {
  beforeEach(() => renderWeek(threeDays(NOW)));

  test("the heading gives the range and the first and last entry", () => {
    expect(summaryTexts().slice(0, 3)).toEqual([
      "Bladder diary summary",
      "1–7 January 2027 · 4 days with entries",
      "First entry 4 Jan 07:05, last 7 Jan 03:05.",
    ]);
  });

  test.each([
    "03:05.|Per 24 hours|3 days and 3 nights logged in full|Voids|7.7|Daytime|5.3|Overnight|2.3",
    "Intake|1,553+ mL|Voided|1,503+ mL|Voided overnight|—",
    "Voids|Intake|Night, 22:00–06:00",
    "23 voids over 4 days covered|Voids per day|5.8|4.0 daytime, 1.8 night",
    "Average void|237 mL|19 of 23 measured|Largest void|410 mL",
    "Total intake|4,660 mL|14 of 15 measured|Total voided|4,510 mL|19 of 23 measured|Intake per day|1,165 mL",
    "Leaks|3|Pad changes|2|Urgency ≥3|5|of 19 rated|Urgency: 0 none, 1 mild, 2 moderate, 3 strong, 4 couldn't wait.",
    "Not medical advice.",
  ])("the image says %s", (texts) => {
    expect(summaryTexts().join("|")).toContain(texts);
  });

  test("the table has a row a day", () => {
    expect(summaryTable()).toEqual([
      ["Mon 4", "6", "3", "1,700+", "—", "1,630", "1"],
      ["Tue 5", "5", "2", "1,440+", "—", "1,330+", "1"],
      ["Wed 6", "5", "2", "1,370+", "—", "1,700", "1"],
    ]);
  });
});

describe("of the marked sample", () => {
  beforeEach(() => renderWeek(markedNights(NOW)));

  test.each([
    "First entry 4 Jan 07:15, last 7 Jan 08:05.",
    "Voids|8.7|Daytime|6.0|Overnight|2.7|Leaks|1.0|Intake|1,893 mL|Voided|1,820+ mL|Voided overnight|1,007 mL",
    "27 voids over 4 days covered|Voids per day|6.8|4.5 daytime, 2.3 night|Average void|215 mL",
    "Intake per day|1,420 mL",
    "Urgency ≥3|5|of 21 rated|Cough, sneeze or laugh: 2 leaks · On the way to the toilet: 1 leak",
  ])("the image says %s", (texts) => {
    expect(summaryTexts().join("|")).toContain(texts);
  });

  test("the table has the times in bed, and brackets the day logged in part", () => {
    expect(summaryTable()).toEqual([
      ["Mon 4", "23:00–07:40", "6", "3", "1,900", "1,000", "1,850", "0"],
      ["Tue 5", "22:30–07:10", "7", "3", "1,910+", "1,200", "2,000", "2"],
      ["Wed 6", "00:10–08:00", "5", "2", "1,650", "820", "1,830", "1"],
      ["Thu 7", "—", "(1)", "—", "(140)", "—", "—", "(0)"],
    ]);
  });
});

test("with no day logged in full, the figures by calendar day lead", async () => {
  await renderWeek([aVoid()]);

  expect(summaryTexts()[3]).toBe("All entries");
  expect(summaryTexts()).not.toContain("Per 24 hours");
});

test("the page has all its bars when it is captured", async () => {
  const { services } = await renderWeek([aVoid(), aDrink({ volumeMl: 250 })]);
  let captured;
  services.capturePng.mockImplementation(async (name) => {
    captured = [barHeights("voids"), barHeights("intake")];
    return { name, uri: "file:///cache/image" };
  });

  await tap("Last 3 days");

  expect(captured).toEqual([{ 9: 1 }, { 9: 250 }]);
});

test("an empty range says so, and gives no figures", async () => {
  await renderWeek([]);

  expect(summaryTexts()).toContain("No entries in this range.");
  expect(summaryTexts()).not.toContain("Voids per day");
});

test.each([
  [8, 8, 1],
  [9, 0, 2],
])(
  "%i days with entries, however far apart, make %i rows and %i plots",
  async (count, rowCount, plots) => {
    await renderWeek(usualDays(...times(count, (index) => 1 + 3 * index)), {
      now: jan("31 12:00"),
    });

    await tap("All");

    expect(summaryTable()).toHaveLength(rowCount);
    expect(screen.UNSAFE_getAllByType(PlotView)).toHaveLength(plots);
  },
);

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
  const { services } = await renderWeek([aVoid()]);
  await waitAMoment();
  services.capturePng.mockReturnValue(new Promise(() => {}));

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

test("an image that is old enough to be swept is made again before it is shared", async () => {
  const { shared } = await renderWeek([aVoid()]);
  await tapSlowly("All", "Share image");

  await returnAt(jan("8 14:01"));
  await tapSlowly("Share image");

  expect(shared[1].uri).not.toBe(shared[0].uri);
});

test("Retry shares the image that was made last", async () => {
  const { services } = await renderWeek([aVoid()]);
  services.share.mockRejectedValueOnce(new Error("No share sheet"));
  await tapSlowly("All", "Share image");

  await returnAt(jan("8 14:01"));
  await tapSlowly("Retry");

  const [[first], [second]] = services.share.mock.calls;
  expect(second.uri).not.toBe(first.uri);
});

test("Retry says so if the image could not be made again", async () => {
  const { services } = await renderWeek([aVoid()]);
  services.share.mockRejectedValueOnce(new Error("No share sheet"));
  await tapSlowly("All", "Share image");
  services.capturePng.mockReturnValue(new Promise(() => {}));

  await returnAt(jan("8 14:01"));
  await tapSlowly("Retry");

  expect(toasts()).toEqual(["Couldn't create image|Dismiss|Retry"]);
});
