import { palettes } from "../tokens";

/** Each background, and every colour of text that stands on it. */
const TEXT_ON = {
  page: ["text", "textSoft", "accent", "danger", "sage", "dusk"],
  card: ["text", "textSoft", "accent", "danger", "sage", "dusk", "amber"],
  track: ["text", "textSoft"],
  text: ["page"],
  accent: ["onAccent"],
  sage: ["onAccent"],
  danger: ["onAccent"],
  accentTint: ["accent"],
  sageTint: ["sage"],
  amberTint: ["amber", "text"],
  duskTint: ["dusk", "text"],
  toast: ["onToast", "toastAction"],
  hero: ["onHero"],
  skyTop: ["text"],
  skyBottom: ["text"],
};

const pairs = Object.keys(palettes).flatMap((palette) =>
  Object.entries(TEXT_ON).flatMap(([background, inks]) =>
    inks.map((ink) => [palette, ink, background]),
  ),
);

/** WCAG's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(pairs)(
  "in the %s palette, %s on %s has a contrast of 4.5 or more",
  (palette, ...names) => {
    const [darker, lighter] = names
      .map((name) => luminance(palettes[palette][name]))
      .sort((a, b) => a - b);

    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  },
);
