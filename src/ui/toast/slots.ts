import type { Toast } from "./toasts";

/**
 * Where toasts stand, lowest first. A toast never moves, since a finger may be on its way to it: a
 * new one takes a free slot, and one that has gone holds its slot open while another stands above.
 */
export function placeInSlots(before: readonly Toast[], shown: readonly Toast[]): Toast[] {
  const arriving = shown.filter((toast) => !before.some(({ key }) => key === toast.key));
  const slots = before.map(
    (old) => shown.find(({ key }) => key === old.key) ?? arriving.shift() ?? old,
  );
  slots.push(...arriving);
  return slots.slice(0, slots.findLastIndex((toast) => shown.includes(toast)) + 1);
}
