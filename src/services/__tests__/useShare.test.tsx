import { renderApp } from "../../../test/renderApp";
import { tap, waitAMoment } from "../../../test/user";

// Settings stays mounted when it is left, so it would keep the guard for good.
test("after a share sheet that never answers, leaving the tab makes sharing possible again", async () => {
  const { services } = await renderApp({ route: "/settings" });
  services.share.mockReturnValueOnce(new Promise(() => {}));
  await tap(/^Save backup/);
  await waitAMoment();

  await tap("Log", "Settings", /^Save backup/);
  await waitAMoment();

  expect(services.share).toHaveBeenCalledTimes(2);
});
