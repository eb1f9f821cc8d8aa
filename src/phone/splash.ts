import { hide, preventAutoHideAsync } from "expo-splash-screen";

/** Must be called before the first render. */
export function holdSplash(): void {
  void preventAutoHideAsync();
}

export function hideSplash(): void {
  hide();
}
