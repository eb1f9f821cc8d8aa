import { render, screen } from "@testing-library/react-native";
import { getMockContext } from "expo-router/testing-library";

import { fakeServices } from "../../test/fakeServices";
import { memoryRepository } from "../../test/memoryRepository";
import { settle, wait } from "../../test/user";
import { App } from "../App";

test("the splash stays until the first screen is laid out", async () => {
  jest.useFakeTimers();
  const { services } = fakeServices(memoryRepository());
  render(<App services={services} routes={getMockContext("./app")} />);
  await wait(0);
  expect(services.hideSplash).not.toHaveBeenCalled();

  await settle();

  expect(services.hideSplash).toHaveBeenCalled();
  expect(screen.getByText("Got it")).toBeOnTheScreen();
});
