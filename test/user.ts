import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Moment } from "../src/diary/entry";

import { labelPattern } from "./names";

const laidOut = new WeakSet<object>();

/** Lets promises resolve, and gives new views a size as a phone would. No time passes. */
export async function settle(): Promise<void> {
  await wait(0);
  const waiting = screen.UNSAFE_root.findAll(
    (view) =>
      typeof view.type === "string" &&
      /^(RNGestureHandlerRoot)?View$/.test(String(view.type)) &&
      view.props.onLayout &&
      !laidOut.has(view),
  );
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 20 } }, persist() {} };
  await act(async () => {
    for (const view of waiting) {
      laidOut.add(view);
      view.props.onLayout(event);
    }
  });
}

export async function wait(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Long enough for work that waits a few frames before it starts. */
export async function waitAMoment(): Promise<void> {
  await wait(100);
}

export function control(name: string | RegExp) {
  const [match, ...others] = screen
    .getAllByLabelText(labelPattern(name))
    .filter((view) => view.props.onClick);
  if (!match || others.length > 0) {
    throw new Error(`There is not exactly one control named ${name}`);
  }
  return match;
}

/** Presses each control in turn, by the name that a screen reader gives it. */
export async function tap(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    press(control(name));
    await settle();
  }
}

/** The same, with time after each for a sheet to slide or for work that waits a few frames. */
export async function tapSlowly(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await tap(name);
    await wait(300);
  }
}

let lastPressAt = 0;

/** Every press lands on the same spot, by default too long after the last to be a double tap. */
export function press(
  view: ReturnType<typeof control>,
  { afterMs = 1000, holdMs = 0, x = 0 } = {},
): void {
  lastPressAt += afterMs;
  fireEvent(view, "pressIn", { timeStamp: lastPressAt });
  lastPressAt += holdMs;
  fireEvent.press(view, { timeStamp: lastPressAt, nativeEvent: { pageX: x, pageY: 0 } });
}

/** Holds a control until its long press has fired, and lifts the finger after `holdMs`. */
export async function longPress(name: string | RegExp, { holdMs = 2000 } = {}): Promise<void> {
  lastPressAt += 1000;
  fireEvent(control(name), "longPress", {
    timeStamp: lastPressAt,
    nativeEvent: { pageX: 0, pageY: 0 },
  });
  lastPressAt += holdMs;
  await settle();
}

/** Two presses with no frame between them. */
export async function doubleTap(name: string | RegExp): Promise<void> {
  const target = control(name);
  act(() => {
    press(target);
    press(target, { afterMs: 0 });
  });
  await settle();
}

export function type(label: string | RegExp, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function drag(
  gestureId: string,
  to: { translationX?: number; translationY?: number },
) {
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...to },
      { state: State.END, ...to },
    ]),
  );
  await settle();
}

/** The app comes back to the foreground at a later time, and no timer has run meanwhile. */
export async function returnAt({ occurredAt }: Moment): Promise<void> {
  jest.setSystemTime(occurredAt);
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener("active")));
  await settle();
}

/** The timeline's rows, top first, as a screen reader says them. */
export function rows(): string[] {
  return screen
    .queryAllByLabelText(/ at \d+:\d\d/)
    .sort((a, b) => topOf(a) - topOf(b))
    .map((row) => row.props.accessibilityLabel);
}

/** A recycling list keeps its rows in any order, and places each with `top`. */
function topOf(view: ReturnType<typeof control> | null): number {
  return view ? (StyleSheet.flatten(view.props.style)?.top ?? topOf(view.parent)) : 0;
}

/** The toasts in view, each as its texts: "Void logged|14:00|Undo|Add details". */
export function toasts(): string[] {
  const textsOf = (toast: ReturnType<typeof control>) =>
    within(toast)
      .getAllByText(/./)
      .map((text) => text.props.children);
  return screen.queryAllByTestId("toast").map((toast) => textsOf(toast).join("|"));
}

export function announced(): string[] {
  const { announceForAccessibility: android, announceForAccessibilityWithOptions: ios } =
    jest.mocked(AccessibilityInfo);
  return [...android.mock.calls, ...ios.mock.calls].map(([message]) => message);
}

/** Doubles the phone's text size. */
export async function enlargeText(): Promise<void> {
  const gauge = screen.getByTestId("text-gauge", { includeHiddenElements: true });
  fireEvent(gauge, "layout", { nativeEvent: { layout: { height: 46 } } });
  await settle();
}
