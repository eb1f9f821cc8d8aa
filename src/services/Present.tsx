import { createContext, type ReactNode, useContext, useEffect, useState } from "react";
import { AppState } from "react-native";
import { shallow } from "zustand/shallow";

import type { Moment } from "../diary/entry";
import { type LocalDay, localDayOf, MINUTE_MS } from "../diary/localTime";
import type { ClockStyle } from "../i18n/dates";

import { type Clock, useServices } from "./services";

export type Present = { today: LocalDay; clockStyle: ClockStyle };

const PresentContext = createContext<Present | null>(null);
const MinuteContext = createContext<Moment | null>(null);

/** Looks at the clock on each minute, and whenever the app returns to the foreground. */
export function FollowPresent({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [present, setPresent] = useState(() => readPresent(clock));
  const [minute, setMinute] = useState(() => readMinute(clock));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function waitForNextMinute() {
      clearTimeout(timer);
      timer = setTimeout(look, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    function look() {
      const latest = readPresent(clock);
      setPresent((shown) => (shallow(shown, latest) ? shown : latest));
      setMinute(readMinute(clock));
      waitForNextMinute();
    }

    waitForNextMinute();
    const subscription = AppState.addEventListener("change", look);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return (
    <PresentContext value={present}>
      <MinuteContext value={minute}>{children}</MinuteContext>
    </PresentContext>
  );
}

export function usePresent(): Present {
  const present = useContext(PresentContext);
  if (!present) throw new Error("Nothing is following the clock");
  return present;
}

/** The last instant of the present minute, by which whatever was just logged has happened. */
export function usePresentMinute(): Moment {
  const minute = useContext(MinuteContext);
  if (!minute) throw new Error("Nothing is following the clock");
  return minute;
}

export function presentMoment(clock: Clock): Moment {
  const occurredAt = clock.now();
  return { occurredAt, tzOffsetMin: clock.zone(occurredAt) };
}

function readPresent(clock: Clock): Present {
  return { today: localDayOf(presentMoment(clock)), clockStyle: clock.style() };
}

function readMinute(clock: Clock): Moment {
  const { occurredAt, tzOffsetMin } = presentMoment(clock);
  return { occurredAt: occurredAt - (occurredAt % MINUTE_MS) + MINUTE_MS - 1, tzOffsetMin };
}
