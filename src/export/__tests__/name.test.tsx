import { screen } from "@testing-library/react-native";

import { threeDays } from "../../../dev/samples/threeDays";
import { summaryTexts } from "../../../test/chart";
import { NOW } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { control, tap, type, waitAMoment } from "../../../test/user";

async function typeName(name) {
  const app = await renderApp({ route: "/history", entries: threeDays(NOW) });
  await tap("Export", /^Name on the pages/);
  type("Name (optional)", name);
  return app;
}

test("a name typed once is on every later image", async () => {
  await typeName(" Name  Surname ");

  await tap("Save", "Back", "Export");

  expect(summaryTexts()).toContain("Name Surname");
});

test("the name is on every page of the PDF", async () => {
  const { shared } = await typeName("Name <Surname>");

  await tap("Save", "Share PDF");
  await waitAMoment();

  const pages = shared[0].text.split("<section>").slice(1);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.filter((page) => !page.includes("Name &lt;Surname&gt;"))).toEqual([]);
});

test("a name of more than 60 characters is refused, not cut", async () => {
  await typeName("a".repeat(61));

  expect(control("Save")).toBeDisabled();
  expect(screen.getByText("Max 60 characters")).toBeOnTheScreen();
});

test("the name goes with Delete all", async () => {
  const { diary } = await typeName("Name Surname");
  await tap("Save", "Back", "Settings", /^Delete all data/);
  type(/^Type DELETE/, "DELETE");

  await tap("Delete");

  expect(diary.settings().patientName).toBeNull();
});
