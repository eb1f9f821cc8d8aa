import { createContext, type ReactNode, useContext } from "react";
import { useColorScheme } from "react-native";

import { type Palette, palettes } from "./tokens";

const PaletteContext = createContext(palettes.light);

type Props = { palette?: Palette; children: ReactNode };

/** Follows the phone's light or dark setting, unless it is given a palette. */
export function Theme({ palette, children }: Props) {
  const followed = useColorScheme() === "dark" ? palettes.dark : palettes.light;
  return <PaletteContext value={palette ?? followed}>{children}</PaletteContext>;
}

export function useColors(): Palette {
  return useContext(PaletteContext);
}

/** The fill and soft shadow of anything that sits on the page as a card. */
export function useCardSurface() {
  const colors = useColors();
  return { backgroundColor: colors.card, boxShadow: `0 4px 14px ${colors.shadow}` };
}
