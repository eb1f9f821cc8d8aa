import { act, screen } from "@testing-library/react-native";

import { aVoid, NOW, times } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, tap, waitAMoment } from "../../../test/user";
import { HOUR_MS } from "../../diary/localTime";

const entries = times(2000, (index) =>
  aVoid({ occurredAt: NOW.occurredAt - (index + 1) * HOUR_MS }),
);

/** Starts a file with those taps, and holds it up before its latest entry. */
async function writeHalfway(options, ...taps) {
  const { services, shared } = await renderApp(options);
  const append = services.appendText.getMockImplementation();
  let carryOn;
  const heldUp = new Promise((resolve) => (carryOn = resolve));
  services.appendText.mockImplementation(async (file, text) => {
    if (text.includes(`"${entries[0].id}"`) || text.includes("2027-01-07")) await heldUp;
    return append(file, text);
  });

  await tap(...taps);
  await waitAMoment();

  async function finish() {
    await act(async () => carryOn());
    await waitAMoment();
  }
  return { finish, shared };
}

test("a long backup shows how far it has come", async () => {
  await writeHalfway({ route: "/settings", entries }, /^Save backup/);

  expect(screen.getByRole("progressbar").props["aria-valuenow"]).toBeCloseTo(50, -1);
});

test("a change made while a backup is being written is in it", async () => {
  const { finish, shared } = await writeHalfway({ route: "/settings", entries }, /^Save backup/);

  await tap(/fl oz|ounces/);
  await finish();

  expect(JSON.parse(shared[0].text).settings.volumeUnit).not.toBe("ml");
});

test.each(["Last 7 days", "Back"])("a CSV that is left by %s is not shared", async (name) => {
  const { finish, shared } = await writeHalfway(
    { route: "/history", entries: [entries[0]] },
    "Export",
    "Share CSV",
  );

  await tap(name);
  await finish();

  expect(shared).toEqual([]);
});

describe.each([
  ["a backup", "/settings", /^Save backup/],
  ["a CSV", "/export", "Share CSV"],
])("%s", (_, route, button) => {
  test("that fills the disk leaves no part of itself", async () => {
    const { services } = await renderApp({ route, entries: [aVoid()] });
    services.appendText.mockRejectedValue(new Error("No space"));

    await tap(button);
    await waitAMoment();

    const [file] = services.appendText.mock.lastCall;
    expect(services.removeFile).toHaveBeenCalledWith(file);
  });

  test("that lacks an entry which the diary counts offers Repair instead", async () => {
    const { diary, shared } = await renderApp({ route, entries: [aVoid()] });
    jest.spyOn(diary, "entriesBetween").mockReturnValue([]);

    await tap(button);
    await waitAMoment();

    expect(shared).toEqual([]);
    expect(control("Repair diary")).toBeOnTheScreen();
  });
});
