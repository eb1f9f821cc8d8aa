import { ComponentType, createContext, type ReactElement, useContext } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { durationMs } from "../tokens";

/** A sheet that is no longer open stays listed while it slides away. */
type SheetLayer = { id: number; content: ReactElement; isOpen: boolean };

export const useSheets = create<{ layers: SheetLayer[] }>(() => ({ layers: [] }));

/** The id of the layer that a component is drawn in. */
export const SheetId = createContext(0);

let lastId = 0;

/** Draws a `<Sheet>` at the app's root, above any that is open. */
export function openSheet(content: ReactElement): void {
  Keyboard.dismiss();
  changeLayers((layers) => [...layers, { id: ++lastId, content, isOpen: true }]);
}

export function isSheetOpen(sheet: ComponentType): boolean {
  return useSheets
    .getState()
    .layers.some(({ content, isOpen }) => isOpen && content.type === sheet);
}

/** The id of the sheet that the user is in, if any. */
export function useTopSheetId(): number | undefined {
  return useSheets(({ layers }) => layers.findLast((layer) => layer.isOpen)?.id);
}

/** The sheet that the calling component is in. */
export function useSheet() {
  const id = useContext(SheetId);
  return {
    isOpen: useSheets(({ layers }) => layers.some((layer) => layer.id === id && layer.isOpen)),
    isOnTop: useTopSheetId() === id,
  };
}

/** Apart from `useSheet`, so that a sheet's content does not render again as it closes. */
export function useCloseSheet(): () => void {
  const id = useContext(SheetId);
  return () => closeSheet(id);
}

export function removeAllSheets(): void {
  changeLayers(() => []);
}

function closeSheet(id: number): void {
  const remove = () => changeLayers((layers) => layers.filter((layer) => layer.id !== id));

  Keyboard.dismiss();
  changeLayers((layers) =>
    layers.map((layer) => (layer.id === id ? { ...layer, isOpen: false } : layer)),
  );
  setTimeout(remove, durationMs.slide);
}

function changeLayers(change: (layers: SheetLayer[]) => SheetLayer[]): void {
  useSheets.setState(({ layers }) => ({ layers: change(layers) }));
}
