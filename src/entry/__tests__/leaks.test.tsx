import { screen } from "@testing-library/react-native";

import { aLeak, at, aVoid, NOW, times } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { rows, tap } from "../../../test/user";

test("a leak takes two taps, and is not a void", async () => {
  const { stored } = await renderApp();

  await tap("Leak", "Save");

  expect(stored()).toMatchObject([{ kind: "leak", leak: "drops", ...NOW }]);
  expect(screen.getByLabelText("0 daytime voids")).toBeOnTheScreen();
});

test("a leak is edited like any entry", async () => {
  const { pick } = await renderApp({ route: "/history", entries: [aLeak()] });

  await tap(/, Leak/, "Full", "Urgency 3, strong", "Pad changed");
  await pick(/^Time/, "08:15");
  await tap("Save");

  expect(rows()).toEqual(["Today at 08:15, Leak, Full, Strong urge, Pad changed"]);
});

test("a deleted leak can be brought back", async () => {
  const leak = aLeak({ leak: "moderate", note: "Coughed" });
  const { stored } = await renderApp({ entries: [leak] });

  await tap(/, Leak/, "Delete", "Undo");

  expect(stored()).toEqual([leak]);
});

test("18 voids and 12 leaks in 3 days read as 6.0 voids a day and 12 leaks", async () => {
  const spread = (index) => at(`2027-01-0${5 + (index % 3)} 09:00`);
  const entries = [...times(18, spread).map(aVoid), ...times(12, spread).map(aLeak)];
  await renderApp({ route: "/chart", entries });

  await tap("Week");

  expect(screen.getByLabelText("Voids per day, 6.0")).toBeOnTheScreen();
  expect(screen.getByLabelText("Leaks, 12")).toBeOnTheScreen();
});

describe("what the user was doing", () => {
  test("takes one tap, and shows on a leak's row", async () => {
    await renderApp();

    await tap("Leak", "Cough, sneeze or laugh", "Save");

    expect(rows()).toEqual(["Today at 14:00, Leak, Drops, Cough"]);
  });

  test("is asked of a void once it has a leak", async () => {
    await renderApp();

    await tap("Void", "Add details", "Full", "On the way to the toilet", "Save");

    expect(rows()).toEqual([
      "Today at 14:00, Void, Add amount, Leak: full, On the way, not measured",
    ]);
  });

  test.each(["None", "Asleep"])("is cleared by a tap on %s", async (button) => {
    const { stored } = await renderApp({ entries: [aVoid({ leak: "drops", activity: "asleep" })] });

    await tap(/, Void/, button, "Save");

    expect(stored()[0].activity).toBeNull();
  });
});
