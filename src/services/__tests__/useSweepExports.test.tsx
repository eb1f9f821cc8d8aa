import { at } from "../../../test/entries";
import { renderApp } from "../../../test/renderApp";
import { wait } from "../../../test/user";

test("day-old exports are swept at launch", async () => {
  const { services } = await renderApp();

  expect(services.removeExportedFiles.mock.calls).toEqual([[at("2027-01-06 14:00").occurredAt]]);
});

test("day-old exports are swept again at midnight", async () => {
  const { services } = await renderApp({ now: at("2027-01-07 23:59") });

  await wait(60_000);

  expect(services.removeExportedFiles).toHaveBeenLastCalledWith(at("2027-01-07 00:00").occurredAt);
});
