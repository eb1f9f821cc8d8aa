import { create } from "zustand";

import { announce } from "./announce";
import { durationMs } from "./tokens";

export type ToastContent = {
  message: string;
  isError?: boolean;
  /** The id of the thing that its actions act on. */
  about?: string;
  /** Pressing one dismisses the toast. */
  actions?: { label: string; run?: () => void }[];
};

export type Toast = ToastContent & { id: number; expiresAt: number };

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let lastId = 0;

/** Toasts stack, each with its own deadline. An error that asks for an answer waits for it. */
export function showToast(content: ToastContent, now: number): void {
  const waits = content.isError && content.actions;
  const toast = { ...content, id: ++lastId, expiresAt: waits ? Infinity : now + durationMs.toast };

  withdrawToast(toast.message);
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

/** For a message that is no longer true. A toast that offers an action is left alone. */
export function withdrawToast(message: string): void {
  dismissToasts((toast) => !toast.actions && toast.message === message);
}

export function dismissToastsAbout(id: string): void {
  dismissToasts(({ about }) => about === id);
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
