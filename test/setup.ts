import { format } from "node:util";

import * as fc from "fast-check";

// expo-router's testing library swaps in this stub, whose shared values have no `get`.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// FlashList measures native views, and its own jestSetup is broken in this version.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// As on Hermes.
Reflect.deleteProperty(Intl, "PluralRules");

fc.configureGlobal({ seed: 20270107 });

const complaints: string[] = [];

for (const level of ["log", "info", "warn", "error"] as const) {
  console[level] = (...parts) => void complaints.push(format(...parts));
}

afterEach(() => {
  expect(complaints.splice(0)).toEqual([]);
});
