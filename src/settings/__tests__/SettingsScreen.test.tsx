import { readFileSync } from "node:fs";

import { act, screen } from "@testing-library/react-native";

import { shadedHours } from "../../../test/chart";
import { aVoid } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, press, tap, toasts, type } from "../../../test/user";

const renderSettings = (options) => renderApp({ route: "/settings", ...options });

const presetsOf = (kind) =>
  screen
    .getAllByLabelText(new RegExp(`^Edit ${kind}`))
    .map((row) => Number(/\d+/.exec(row.props.accessibilityLabel)));

describe("presets", () => {
  test.each([
    ["added", ["Add drink preset", ..."330", "Save"], [100, 250, 500, 330]],
    ["deleted", ["Delete drink preset 250 mL"], [100, 500]],
    ["moved up", ["Move drink preset 500 mL up"], [100, 500, 250]],
    ["moved down", ["Move drink preset 100 mL down"], [250, 100, 500]],
  ])("can be %s, without touching the other list", async (_, taps, expected) => {
    await renderSettings();

    await tap(...taps);

    expect(presetsOf("drink")).toEqual(expected);
    expect(presetsOf("void")).toEqual([50, 100, 200]);
  });

  test("are at least one of a kind", async () => {
    await renderSettings();

    await tap("Delete void preset 50 mL", "Delete void preset 100 mL");

    expect(control("Delete void preset 200 mL")).toBeDisabled();
    expect(screen.getByText(/needs at least one preset/)).toBeOnTheScreen();
  });

  test("come back in their places on Undo", async () => {
    await renderSettings();
    await tap("Delete void preset 50 mL", "Delete void preset 100 mL");

    for (const undo of screen.getAllByLabelText("Undo")) press(undo);

    expect(presetsOf("void")).toEqual([50, 100, 200]);
  });

  test("have no Undo once their list has changed again", async () => {
    await renderSettings();

    await tap("Delete void preset 50 mL", "Move void preset 200 mL up");

    expect(toasts()).toEqual([]);
  });

  test.each([
    [
      ["Delete void preset 50 mL", "Move void preset 200 mL up"],
      [200, 100],
    ],
    [
      ["US fl oz", "mL"],
      [50, 100, 200],
    ],
  ])("follow both of %j, tapped before a frame is drawn", async (names, expected) => {
    await renderSettings();

    await act(async () => names.map(control).forEach((button) => press(button)));

    expect(presetsOf("void")).toEqual(expected);
  });

  test("are at most six of a kind", async () => {
    await renderSettings();

    for (const digit of "567") await tap("Add void preset", digit, "Save");

    expect(presetsOf("void")).toHaveLength(6);
    expect(screen.queryByText("Add void preset")).toBeNull();
  });

  test.each([
    ["4", "Min 5 mL"],
    ["2001", "Max 2000 mL"],
  ])("cannot be %s mL", async (digits, message) => {
    await renderSettings();

    await tap("Add void preset", ...digits);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(control("Save")).toBeDisabled();
  });
});

test("a new night window recomputes the stats and the shading", async () => {
  const { pick } = await renderApp({ route: "/chart", entries: [aVoid()] });

  await tap("Settings", /^Night window/);
  await pick(/^Starts/, "08:00");
  await pick(/^Ends/, "16:00");
  await tap("Save", "Chart");

  expect(screen.getByText("0 daytime, 1 night")).toBeOnTheScreen();
  expect(shadedHours()).toEqual(["8–16"]);
});

describe("Delete all data", () => {
  async function confirmWith(word) {
    await tap(/^Delete all data/);
    type("Type DELETE to confirm", word);
    await tap("Delete");
  }

  test.each([
    ["", 1],
    ["DELET", 1],
    ["DELETE", 0],
    [" delete ", 0],
  ])("confirmed with %j leaves %i entries", async (word, count) => {
    const { stored } = await renderSettings({ entries: [aVoid()] });

    await confirmWith(word);

    expect(stored()).toHaveLength(count);
  });

  test("returns to the default settings, without the notice", async () => {
    await renderSettings({ settings: { nightStartMin: 60 } });

    await confirmWith("DELETE");

    expect(screen.getByText("22:00–06:00")).toBeOnTheScreen();
  });

  test("takes pending undos with it", async () => {
    await renderApp({ entries: [aVoid()] });
    await tap(/, Void/, "Delete", "Settings");
    expect(screen.getByText("Undo")).toBeOnTheScreen();

    await confirmWith("DELETE");

    expect(screen.queryByText("Undo")).toBeNull();
  });

  test("removes every exported file", async () => {
    const { services } = await renderSettings();

    await confirmWith("DELETE");

    expect(services.removeExportedFiles).toHaveBeenLastCalledWith(Infinity);
  });

  test("says so if exported files remain", async () => {
    const { services } = await renderSettings();
    services.removeExportedFiles.mockImplementation(() => {
      throw new Error("EBUSY");
    });

    await confirmWith("DELETE");

    expect(screen.getByText(/exported files couldn't be removed/)).toBeOnTheScreen();
  });
});

test("the privacy policy in the app is the one that is published", async () => {
  await renderSettings();

  await tap("Privacy policy");

  const published = readFileSync("docs/privacy.md", "utf8")
    .replace(/^#+ /gm, "")
    .trim()
    .split("\n\n");
  const shown = screen.getAllByText(/./).map((text) => text.props.children);
  expect(shown).toEqual([...published.map((text) => text.replaceAll("\n", " ")), "Done"]);
});

test("About says that the diary is in no cloud backup", async () => {
  await renderSettings();

  expect(screen.getByText(/keeps the diary out of iCloud and Google backups/)).toBeOnTheScreen();
});
