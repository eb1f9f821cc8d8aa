import { useWindowDimensions } from "react-native";

const SHORT_HEIGHT = 740;

/** On a small phone, decoration gives way to the controls. */
export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < SHORT_HEIGHT;
}
