import { act, screen } from "@testing-library/react-native";

import { aVoid, NOW, times } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { tap, waitAMoment } from "../../../test/user";
import { HOUR_MS } from "../../diary/localTime";

const entries = times(2000, (index) =>
  aVoid({ occurredAt: NOW.occurredAt - (index + 1) * HOUR_MS }),
);

/** Starts a backup, and holds it up once its first batch of entries is written. */
async function backUpHalfway() {
  const { services, shared } = await renderApp({ route: "/settings", entries });
  const append = services.appendText.getMockImplementation();
  let carryOn;
  const heldUp = new Promise((resolve) => (carryOn = resolve));
  services.appendText.mockImplementation(async (file, text) => {
    if (text.startsWith(",{")) await heldUp;
    return append(file, text);
  });

  await tap(/^Save backup/);
  await waitAMoment();

  async function finish() {
    await act(async () => carryOn());
    await waitAMoment();
    return JSON.parse(shared[0].text);
  }
  return finish;
}

test("a long backup shows how far it has come", async () => {
  await backUpHalfway();

  expect(screen.getByRole("progressbar").props["aria-valuenow"]).toBeCloseTo(50, -1);
});

test("a void logged while a backup is being written is in it", async () => {
  const finish = await backUpHalfway();

  await tap("Log", "Void", "Settings");

  expect((await finish()).voids).toHaveLength(2001);
});
