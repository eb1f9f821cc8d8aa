import { AppState } from "react-native";

/** However it was kept waiting, last night's Undo must not greet the next trip. */
const LONGEST_WAIT_MS = 10 * 60_000;

export type Countdown = ReturnType<typeof createCountdown>;

/** Time that passes only between `run` and the function that it returns. */
export function createCountdown(durationMs: number, clock: { now(): number }) {
  const lastDeadline = clock.now() + LONGEST_WAIT_MS;
  let leftMs = durationMs;

  return {
    run(onEnd: () => void): () => void {
      const deadline = Math.min(clock.now() + leftMs, lastDeadline);
      const timer = setTimeout(onEnd, deadline - clock.now());
      // Timers stop in the background.
      const subscription = AppState.addEventListener("change", () => {
        if (clock.now() >= deadline) onEnd();
      });

      return () => {
        clearTimeout(timer);
        subscription.remove();
        leftMs = Math.min(leftMs, deadline - clock.now());
      };
    },
  };
}
