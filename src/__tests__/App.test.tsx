import { render, screen } from "@testing-library/react-native";
import { useFonts } from "expo-font";
import { getMockContext } from "expo-router/testing-library";

import { fakeServices } from "../../test/fakeServices";
import { memoryRepository } from "../../test/memoryRepository";
import { settle } from "../../test/user";
import { App } from "../App";

jest.mock("expo-font");

async function launchWithFonts({ areLoaded = false, error = null }) {
  jest.useFakeTimers();
  useFonts.mockReturnValue([areLoaded, error]);
  const { services } = fakeServices(memoryRepository());
  render(<App services={services} routes={getMockContext("./app")} />);
  await settle();
  return services;
}

test("the splash stays while the fonts load", async () => {
  const services = await launchWithFonts({ areLoaded: false });

  expect(services.hideSplash).not.toHaveBeenCalled();
  expect(screen.queryByText("Got it")).toBeNull();
});

test.each([
  ["have loaded", { areLoaded: true }],
  ["have failed", { error: new Error("No such font") }],
])("the first screen replaces the splash once the fonts %s", async (_, fonts) => {
  const services = await launchWithFonts(fonts);

  expect(services.hideSplash).toHaveBeenCalled();
  expect(screen.getByText("Got it")).toBeOnTheScreen();
});
