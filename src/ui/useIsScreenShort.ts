import { useWindowDimensions } from "react-native";

import { space } from "./tokens";

const SHORT_HEIGHT = 740;

/** On a small phone, decoration gives way to the controls. */
export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < SHORT_HEIGHT;
}

/** The gap between a sheet's rows, which narrows so that the whole keypad fits a small phone. */
export function useTightGap(): number {
  return useIsScreenShort() ? space.xs : space.sm;
}
