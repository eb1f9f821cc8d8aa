import { createContext, type ReactNode, useContext } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { durationMs } from "./tokens";

/** A sheet that is no longer open stays listed while it slides away. */
type SheetLayer = { id: number; content: ReactNode; isOpen: boolean };

export const useSheets = create<{ layers: SheetLayer[] }>(() => ({ layers: [] }));

/** The id of the layer that a component is drawn in. */
export const SheetId = createContext(0);

let lastId = 0;

/** Draws a `<Sheet>` at the app's root, above any sheet that is already open. */
export function openSheet(content: ReactNode): void {
  Keyboard.dismiss();
  changeLayers((layers) => [...layers, { id: ++lastId, content, isOpen: true }]);
}

/** The id of the sheet that the user is in, if any. */
export function useTopSheetId(): number | undefined {
  return useSheets(({ layers }) => layers.findLast((layer) => layer.isOpen)?.id);
}

export function isSheetOpen(id: number, { layers } = useSheets.getState()): boolean {
  return layers.some((layer) => layer.id === id && layer.isOpen);
}

/** Closes the sheet that the calling component is in. */
export function useCloseSheet(): () => void {
  const id = useContext(SheetId);
  return () => closeSheet(id);
}

export function removeAllSheets(): void {
  changeLayers(() => []);
}

function closeSheet(id: number): void {
  Keyboard.dismiss();
  changeLayers((layers) =>
    layers.map((layer) => (layer.id === id ? { ...layer, isOpen: false } : layer)),
  );
  setTimeout(
    () => changeLayers((layers) => layers.filter((layer) => layer.id !== id)),
    durationMs.slide,
  );
}

function changeLayers(change: (layers: SheetLayer[]) => SheetLayer[]): void {
  useSheets.setState(({ layers }) => ({ layers: change(layers) }));
}
