const light = {
  page: "#F6F1E7",
  card: "#FFFCF6",
  track: "#EDE5D6",
  outline: "#8C8070",
  text: "#3B342C",
  textSoft: "#62574A",
  accent: "#A34F2E",
  onAccent: "#FFFCF6",
  accentTint: "#F8E9DD",
  accentSoft: "#DDA98C",
  sage: "#3F6648",
  sageTint: "#E3ECDF",
  amber: "#7A5310",
  amberTint: "#F6E7C6",
  dusk: "#4A4466",
  duskTint: "#E2DFEA",
  danger: "#A3302A",
  toast: "#3B342C",
  onToast: "#F6F1E7",
  toastAction: "#F3C497",
  // The largest button: solid by day, and dim in the dark so that it does not dazzle at 03:00.
  hero: "#A34F2E",
  onHero: "#FFFCF6",
  skyTop: "#DEEBE4",
  skyBottom: "#F0E1C8",
  sun: "#FFF8E0",
  hill: "#C2D1BE",
  scrim: "#2A231C99",
  shadow: "#5A462814",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: "#181512",
  card: "#252019",
  track: "#322B23",
  outline: "#857969",
  text: "#EBE1D2",
  textSoft: "#B9AC9A",
  accent: "#DB9068",
  onAccent: "#1F130C",
  accentTint: "#3D2A1F",
  accentSoft: "#8A5A40",
  sage: "#9DBE9F",
  sageTint: "#243025",
  amber: "#E2BB72",
  amberTint: "#382D16",
  dusk: "#BDB6DD",
  duskTint: "#312D42",
  danger: "#F0958A",
  toast: "#40372D",
  onToast: "#EBE1D2",
  toastAction: "#F3C497",
  hero: "#3D2A1F",
  onHero: "#DB9068",
  skyTop: "#1F1C2B",
  skyBottom: "#372932",
  sun: "#C9A27A",
  hill: "#2C2839",
  scrim: "#000000B3",
  shadow: "#00000033",
};

/** For what a clinic prints: dark ink on white, whichever theme the phone is in. */
const paper: Palette = {
  ...light,
  page: "#FFFFFF",
  card: "#FFFFFF",
  track: "#CFCBC4",
  text: "#1A1714",
  textSoft: "#403A33",
};

export const palettes = { light, dark, paper };

/** By their PostScript names, which is how iOS finds them. app.config.ts builds them into the app. */
export const fonts = {
  light: "Nunito-Light",
  regular: "Nunito-Regular",
  semiBold: "Nunito-SemiBold",
  extraBold: "Nunito-ExtraBold",
};

export const fontWeights = {
  [fonts.light]: "300",
  [fonts.regular]: "400",
  [fonts.semiBold]: "500",
  [fonts.extraBold]: "700",
} as const;

export const typography = {
  display: { fontFamily: fonts.light, fontSize: 44, lineHeight: 52 },
  numeral: { fontFamily: fonts.light, fontSize: 40 },
  figure: { fontFamily: fonts.light, fontSize: 32 },
  hero: { fontFamily: fonts.extraBold, fontSize: 34 },
  // Stands in for `hero` when the phone enlarges text, so that a long word still fits.
  largeHero: { fontFamily: fonts.extraBold, fontSize: 23 },
  title: { fontFamily: fonts.extraBold, fontSize: 26 },
  key: { fontFamily: fonts.semiBold, fontSize: 24 },
  heading: { fontFamily: fonts.extraBold, fontSize: 19 },
  strong: { fontFamily: fonts.extraBold, fontSize: 17 },
  body: { fontFamily: fonts.regular, fontSize: 17 },
  label: { fontFamily: fonts.extraBold, fontSize: 15 },
  detail: { fontFamily: fonts.semiBold, fontSize: 14 },
  small: { fontFamily: fonts.extraBold, fontSize: 13 },
  eyebrow: {
    fontFamily: fonts.extraBold,
    fontSize: 13,
    letterSpacing: 0.8,
  },
  axis: { fontFamily: fonts.semiBold, fontSize: 12 },
  // The summary image, which is read enlarged or on paper. Its lines are as tall in any font.
  pageTitle: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 28 },
  pageFigure: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 24 },
  pageHeading: { fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 17 },
  pageLabel: { fontFamily: fonts.extraBold, fontSize: 10.5, lineHeight: 14 },
  pageBody: { fontFamily: fonts.regular, fontSize: 10.5, lineHeight: 14 },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 12, md: 20, lg: 24, xl: 36, pill: 999 };

export const size = { icon: 22, iconTile: 40, touch: 48, key: 56 };

export const durationMs = { slide: 220, confirmation: 4000, toast: 6000 };
