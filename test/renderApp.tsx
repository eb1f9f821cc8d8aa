import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";

import { addEntries } from "../dev/samples/samples";
import type { Entry, Moment } from "../src/diary/entry";
import type { Zone } from "../src/diary/retime";
import type { Settings } from "../src/diary/settings";
import { ownDatesStore } from "../src/export/ownDates";
import { ServicesContext } from "../src/services/services";
import { removeAllSheets } from "../src/ui/sheet/sheets";
import { removeAllToasts } from "../src/ui/toast/toasts";
import { recentTouches } from "../src/ui/useSteadyPress";

import { ALL_TIME, localTime, NOW } from "./entries";
import { fakeServices } from "./fakeServices";
import { memoryRepository } from "./memoryRepository";
import { settle, tap } from "./user";
import { LONDON } from "./zones";

type Options = {
  route?: string;
  entries?: Entry[];
  settings?: Partial<Settings>;
  now?: Moment;
  zone?: Zone;
  /** Changes the phone before the app starts on it. */
  prepare?: (services: ReturnType<typeof fakeServices>["services"]) => void;
};

/** Starts the app on its real routes, with the notice accepted, on a phone made of fakes. */
export async function renderApp({
  route = "/",
  entries = [],
  settings,
  now = NOW,
  zone = LONDON,
  prepare,
}: Options = {}) {
  jest.useFakeTimers({ now: now.occurredAt });
  removeAllSheets();
  removeAllToasts();
  ownDatesStore.setState(null);
  recentTouches.setState(recentTouches.getInitialState());

  const diary = memoryRepository();
  addEntries(diary, entries);
  diary.savePreferences({ settings: { disclaimerAccepted: true, ...settings } });
  const { services, shared } = fakeServices(diary);
  services.clock.zone.mockImplementation(zone);
  prepare?.(services);

  renderRouter("./app", {
    initialUrl: route,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await settle();

  /** Taps a control that opens a picker, and answers with "2027-01-06" or "03:00". */
  async function pick(name: string | RegExp, answer: string) {
    services.pickDateTime.mockImplementationOnce(({ mode, onPick }) =>
      onPick(localTime(mode === "date" ? `${answer} 00:00` : `1970-01-01 ${answer}`)),
    );
    await tap(name);
  }

  return { diary, services, shared, pick, stored: () => diary.entriesIn(ALL_TIME) };
}
