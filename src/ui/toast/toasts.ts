import { create } from "zustand";

import { announce } from "../announce";
import { durationMs } from "../tokens";

import { type Countdown, createCountdown } from "./countdown";

/** A slow hand is still on its way to a toast that has just run out. */
const LATE_TAP_MS = 2000;

export type ToastContent = {
  /** What it is about. A toast takes the place of an earlier one with the same key. */
  key: string;
  message: string;
  /** Names the thing that the message is about. */
  detail?: string;
  isError?: boolean;
  /** Pressing one dismisses the toast. */
  actions?: { label: string; run?: () => void }[];
};

export type Toast = ToastContent & {
  /** Higher for a later toast. */
  serial: number;
  /** An error that asks for an answer has none, and waits. */
  countdown: Countdown | null;
  /** It is fading or has faded, and only keeps taps from what lies under it. */
  isGone: boolean;
};

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let lastSerial = 0;

export function postToast(content: ToastContent, clock: { now(): number }): void {
  const { key, message, detail, isError, actions } = content;
  const lastsMs = isError || actions ? durationMs.toast : durationMs.confirmation;
  const countdown = isError && actions ? null : createCountdown(lastsMs, clock);
  const toast = { ...content, serial: ++lastSerial, countdown, isGone: false };

  changeToasts((toasts) => {
    const index = toasts.findIndex((earlier) => earlier.key === key);
    return index === -1 ? [...toasts, toast] : toasts.with(index, toast);
  });
  announce(detail ? `${message}, ${detail}` : message);
}

export function hasToast(key: string): boolean {
  return useToasts.getState().toasts.some((toast) => toast.key === key && !toast.isGone);
}

export function expireToast(toast: Toast): void {
  fadeOut(toast, toast.actions ? LATE_TAP_MS : durationMs.slide);
}

export function dismissToast(key: string): void {
  dismissToasts((other) => other === key);
}

export function dismissToasts(hasKey: (key: string) => boolean): void {
  for (const toast of useToasts.getState().toasts) {
    if (hasKey(toast.key)) fadeOut(toast, durationMs.slide);
  }
}

export function removeAllToasts(): void {
  changeToasts(() => []);
}

export function asGone(toast: Toast): Toast {
  return { ...toast, countdown: null, isGone: true };
}

function fadeOut(toast: Toast, keepsPlaceMs: number): void {
  const gone = asGone(toast);
  changeToasts((toasts) => toasts.map((other) => (other === toast ? gone : other)));
  setTimeout(
    () => changeToasts((toasts) => toasts.filter((other) => other !== gone)),
    keepsPlaceMs,
  );
}

function changeToasts(change: (toasts: Toast[]) => Toast[]): void {
  useToasts.setState(({ toasts }) => ({ toasts: change(toasts) }));
}
