import { screen } from "@testing-library/react-native";
import Papa from "papaparse";

import { barHeights, shadedHours, summaryTexts } from "../../test/chart";
import { aDrink, at, aVoid } from "../../test/entries";
import { renderApp } from "../../test/renderApp";
import { control, drag, rows, tap, wait, waitAMoment } from "../../test/user";

test("1. on a fresh install, one tap is a whole entry at the present time", async () => {
  await renderApp({ settings: { disclaimerAccepted: false } });

  await tap("Got it", "Void");
  expect(screen.getByLabelText("1 daytime void")).toBeOnTheScreen();

  await tap("History");
  expect(rows()).toEqual(["Today at 14:00, Void, not measured"]);
  expect(screen.getByText("—")).toBeOnTheScreen();
});

test("2. presets 200 and 50 make an entry of 250 mL", async () => {
  await renderApp();

  await tap("Void", "Add details", "Add 200 mL", "Add 50 mL", "Save");

  expect(rows()).toEqual(["Today at 14:00, Void, 250 mL"]);
});

test("3. typing 2500 disables Save and shows the limit", async () => {
  await renderApp();

  await tap("Void", "Add details", ..."2500");

  expect(control("Save")).toBeDisabled();
  expect(screen.getByText("Max 2000 mL")).toBeOnTheScreen();
});

test("4. a void moved to yesterday 03:00 joins that day and counts as night", async () => {
  const { pick } = await renderApp({ route: "/history", entries: [aVoid(at("2027-01-07 14:00"))] });

  await tap(/at 14:00, Void/);
  await pick(/^Date/, "2027-01-06");
  await pick(/^Time/, "03:00");
  await tap("Save");
  expect(screen.getByText("YESTERDAY")).toBeOnTheScreen();
  expect(screen.queryByText("TODAY")).toBeNull();

  await tap("Chart", "Previous day");
  expect(screen.getByText("0 daytime, 1 night")).toBeOnTheScreen();
});

test("5. Undo within 6 s restores a swiped entry with the same id", async () => {
  const entry = aVoid();
  const { stored } = await renderApp({ route: "/history", entries: [entry] });

  await drag(`swipe-${entry.id}`, { translationX: -200 });
  expect(stored()).toEqual([]);

  await wait(5900);
  await tap("Undo");
  expect(stored()).toEqual([entry]);
});

test("6. a preset changed from 50 to 150 becomes a chip", async () => {
  await renderApp({ route: "/settings" });

  await tap("Edit void preset 50 mL", ..."150", "Save", "Log", "Void", "Add details");

  expect(screen.getByText("+150")).toBeOnTheScreen();
  expect(screen.queryByText("+50")).toBeNull();
});

test("7. the day chart has a bar in each void's hour, and shades the night", async () => {
  const entries = ["23:00", "02:00", "10:00"].map((time) => aVoid(at(`2027-01-07 ${time}`)));

  await renderApp({ route: "/chart", entries, now: at("2027-01-07 23:30") });

  expect(barHeights()).toEqual({ 2: 1, 10: 1, 23: 1 });
  expect(shadedHours()).toEqual(["0–6", "22–24"]);
  expect(screen.getByText("1 daytime, 2 night")).toBeOnTheScreen();
});

test("8. an unmeasured void changes neither the average nor the largest", async () => {
  const entries = [aVoid({ volumeMl: 300 }), aVoid(), aDrink({ type: "coffee", volumeMl: 500 })];

  await renderApp({ route: "/chart", entries });

  expect(screen.getByLabelText(/^Average void, 300 mL/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Largest void, 300 mL/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Total intake, 500 mL/)).toBeOnTheScreen();
});

test("9. the image of the last 7 days shows 3 days covered, and can be shared", async () => {
  const entries = ["05", "06", "07"].map((date) => aVoid(at(`2027-01-${date} 09:00`)));
  const { shared } = await renderApp({ route: "/chart", entries });

  await tap("Export", "Last 7 days");
  await waitAMoment();
  await tap("Share image");
  await waitAMoment();

  expect(summaryTexts()).toContain("1–7 January 2027 · 3 days with entries");
  expect(summaryTexts()).toContain("3 voids over 3 days covered");
  expect(barHeights()).toEqual({ 9: 1 });
  expect(shared).toMatchObject([
    { name: "bladder-diary-2027-01-01-to-2027-01-07.png", mimeType: "image/png" },
  ]);
});

test("10. a note with a comma stays in its column of the CSV", async () => {
  const { shared } = await renderApp({
    route: "/history",
    entries: [aVoid({ volumeMl: 200, note: "Late, on the bus" })],
  });

  await tap("Export", "Share CSV");
  await waitAMoment();

  expect(Papa.parse(shared[0].text, { header: true, skipEmptyLines: true }).data).toEqual([
    {
      kind: "void",
      local_datetime: "2027-01-07 09:00:00",
      type: "",
      volume_ml: "200",
      urgency: "",
      leak: "none",
      pad_changed: "false",
      note: "Late, on the bus",
    },
  ]);
});

test("11. a night window of 22:00–22:00 is refused", async () => {
  const { diary, pick } = await renderApp({ route: "/settings" });

  await tap(/^Night window/);
  await pick(/^Ends/, "22:00");
  await tap("Save");

  expect(screen.getByText("Start and end must be different times")).toBeOnTheScreen();
  expect(diary.settings().nightEndMin).toBe(360);
});

test("12. logging, the chart and every export work with no network", async () => {
  const network = jest.fn(() => {
    throw new Error("Airplane mode");
  });
  Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network });
  const { shared } = await renderApp();

  await tap("Void", "Chart");
  expect(barHeights()).toEqual({ 14: 1 });
  for (const button of ["Export", "Share image", "Share CSV", "Share PDF"]) {
    await tap(button);
    await waitAMoment();
  }

  expect(shared.map(({ mimeType }) => mimeType)).toEqual([
    "image/png",
    "text/csv",
    "application/pdf",
  ]);
  expect(network).not.toHaveBeenCalled();
});
