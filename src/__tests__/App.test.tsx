import { render, screen } from "@testing-library/react-native";
import { useFonts } from "expo-font";
import { getMockContext } from "expo-router/testing-library";

import { fakeServices } from "../../test/fakeServices";
import { memoryRepository } from "../../test/memoryRepository";
import { settle, wait } from "../../test/user";
import { App } from "../App";

jest.mock("expo-font");

function launchWithFonts({ areLoaded = false, error = null }) {
  jest.useFakeTimers();
  useFonts.mockReturnValue([areLoaded, error]);
  const { services } = fakeServices(memoryRepository());
  render(<App services={services} routes={getMockContext("./app")} />);
  return services;
}

test("the splash stays while the fonts load", async () => {
  const services = launchWithFonts({ areLoaded: false });
  await settle();

  expect(services.hideSplash).not.toHaveBeenCalled();
  expect(screen.queryByText("Got it")).toBeNull();
});

test.each([
  ["have loaded", { areLoaded: true }],
  ["have failed", { error: new Error("No such font") }],
])("the first screen replaces the splash once the fonts %s", async (_, fonts) => {
  const services = launchWithFonts(fonts);
  await wait(0);
  expect(services.hideSplash).not.toHaveBeenCalled();

  await settle();

  expect(services.hideSplash).toHaveBeenCalled();
  expect(screen.getByText("Got it")).toBeOnTheScreen();
});
