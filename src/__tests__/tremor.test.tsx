import { screen } from "@testing-library/react-native";

import { renderApp } from "../../test/renderApp";
import { control, press, tap } from "../../test/user";

test.each([
  ["at once, on the same spot", { afterMs: 499 }, 1],
  ["half a second later", { afterMs: 500 }, 2],
  ["at once, on another spot", { afterMs: 100, x: 60 }, 2],
])("after a leak's Save, a tap on Void %s (%j) leaves %i in the diary", async (_, how, count) => {
  const { stored } = await renderApp();
  await tap("Leak", "Save");

  press(control("Void"), how);

  expect(stored()).toHaveLength(count);
});

test("one key can be tapped twice as fast as the user likes", async () => {
  await renderApp();
  await tap("Drink", "2", "0");

  press(control("0"), { afterMs: 80 });

  expect(screen.getByLabelText("Amount, 200 mL")).toBeOnTheScreen();
});
