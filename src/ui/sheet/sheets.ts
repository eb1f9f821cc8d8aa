import { createContext, type ReactElement, useContext } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { durationMs } from "../tokens";

/** A sheet that is no longer open stays listed while it slides away. */
type SheetLayer = { id: number; content: ReactElement; isOpen: boolean };

export const useSheets = create<{ layers: SheetLayer[] }>(() => ({ layers: [] }));

/** The id of the layer that a component is drawn in. */
export const SheetId = createContext(0);

let lastId = 0;

/** Draws a `<Sheet>` at the app's root, above any that is open. A double tap opens only one. */
export function openSheet(content: ReactElement): void {
  if (topLayer()?.content.type === content.type) return;
  Keyboard.dismiss();
  changeLayers((layers) => [...layers, { id: ++lastId, content, isOpen: true }]);
}

/** The id of the sheet that the user is in, if any. */
export function useTopSheetId(): number | undefined {
  return useSheets((state) => topLayer(state)?.id);
}

/** The sheet that the calling component is in. */
export function useSheet() {
  const id = useContext(SheetId);
  const isOpenIn = ({ layers } = useSheets.getState()) =>
    layers.some((layer) => layer.id === id && layer.isOpen);

  return {
    isOpen: useSheets(isOpenIn),
    isOnTop: useTopSheetId() === id,
    close: () => closeSheet(id),
    /** Guards an action that closes the sheet, so that a double tap does it once. */
    whileOpen: (action: () => void) => () => {
      if (isOpenIn()) action();
    },
  };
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

function topLayer({ layers } = useSheets.getState()): SheetLayer | undefined {
  return layers.findLast((layer) => layer.isOpen);
}

function changeLayers(change: (layers: SheetLayer[]) => SheetLayer[]): void {
  useSheets.setState(({ layers }) => ({ layers: change(layers) }));
}
