import { AppState } from "react-native";

export type Countdown = ReturnType<typeof createCountdown>;

/** Time that passes only between `run` and the function that it returns. */
export function createCountdown(durationMs: number, clock: { now(): number }) {
  let leftMs = durationMs;

  return {
    run(onEnd: () => void): () => void {
      const deadline = clock.now() + leftMs;
      const timer = setTimeout(onEnd, leftMs);
      // Timers stop in the background, and last night's Undo must not greet the next trip.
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
