import { aMark, NOW } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { rows, tap } from "../../../test/user";

test.each([
  ["Got up", "up"],
  ["Going to bed", "bed"],
])("%s is one tap", async (button, type) => {
  const { stored } = await renderApp();

  await tap(button);

  expect(stored()).toMatchObject([{ kind: "mark", type, ...NOW }]);
});

test("a mark can be undone", async () => {
  const { stored } = await renderApp();

  await tap("Got up", "Undo");

  expect(stored()).toEqual([]);
});

test("a mark is edited like any entry", async () => {
  const { pick } = await renderApp({ route: "/history", entries: [aMark({ type: "up" })] });

  await tap(/, Got up/, "Going to bed");
  await pick(/^Time/, "00:15");
  await tap("Save");

  expect(rows()).toEqual(["Today at 00:15, Going to bed"]);
});

test("a deleted mark can be brought back", async () => {
  const mark = aMark({ note: "Alarm" });
  const { stored } = await renderApp({ route: "/history", entries: [mark] });

  await tap(/, Got up/, "Delete", "Undo");

  expect(stored()).toEqual([mark]);
});
