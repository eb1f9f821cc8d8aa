import { create } from "zustand";

import { announce } from "../announce";
import { durationMs } from "../tokens";

export type ToastContent = {
  /** What it is about. A toast replaces an earlier one with the same key. */
  key: string;
  message: string;
  isError?: boolean;
  /** Pressing one dismisses the toast. */
  actions?: { label: string; run?: () => void }[];
};

export type Toast = ToastContent & { id: number; expiresAt: number };

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let lastId = 0;

/** Toasts stack, each with its own deadline. An error that asks for an answer waits for it. */
export function postToast(content: ToastContent, now: number): void {
  const waits = content.isError && content.actions;
  const toast = { ...content, id: ++lastId, expiresAt: waits ? Infinity : now + durationMs.toast };

  dismissToast(toast.key);
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts, toast] }));
  if (!waits) setTimeout(() => dismissToasts(({ id }) => id === toast.id), durationMs.toast);
  announce(toast.message);
}

/** Runs an action once, however often it is tapped. */
export function answerToast(toast: Toast, run?: () => void): void {
  if (!useToasts.getState().toasts.includes(toast)) return;
  dismissToasts(({ id }) => id === toast.id);
  run?.();
}

/** Timers stop in the background, so deadlines are checked again on return. */
export function dismissExpiredToasts(now: number): void {
  dismissToasts(({ expiresAt }) => expiresAt <= now);
}

export function dismissToast(key: string): void {
  dismissToasts((toast) => toast.key === key);
}

export function dismissAllToasts(): void {
  dismissToasts(() => true);
}

function dismissToasts(shouldGo: (toast: Toast) => boolean): void {
  const { toasts } = useToasts.getState();
  if (toasts.some(shouldGo)) {
    useToasts.setState({ toasts: toasts.filter((toast) => !shouldGo(toast)) });
  }
}
