import { memo, type ReactNode, useContext } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { FixedScale } from "./FixedScale";
import { useColors } from "./theme";
import { type ColorName, fontWeights, typography } from "./tokens";

/** Every screen is laid out to hold text of twice the usual size. */
export const MAX_TEXT_SCALE = 2;

/** Takes the height of a line and shows nothing. */
export const BLANK_LINE = "\u00A0";

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
};

export const Text = memo(function Text({
  variant = "body",
  color = "text",
  centered,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const fixedScale = useContext(FixedScale);
  const type: { fontFamily: string; fontSize: number; lineHeight?: number } = typography[variant];

  return (
    <NativeText
      allowFontScaling={fixedScale === null}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        type,
        // A font that stands in for Nunito does not take its weight from Nunito's name.
        isBeyondNunito(rest.children) && {
          fontFamily: "System",
          fontWeight: fontWeights[type.fontFamily],
        },
        { color: colors[color], flexShrink: 1 },
        fixedScale !== null && {
          fontSize: type.fontSize * fixedScale,
          lineHeight: type.lineHeight && type.lineHeight * fixedScale,
        },
        centered && { textAlign: "center" },
        style,
      ]}
      {...rest}
    />
  );
});

/** Nunito has Latin and Cyrillic. These are Greek, Armenian to Khmer, and the scripts of East Asia. */
const OTHER_SCRIPTS = /[\u0370-\u03FF\u0530-\u17FF\u2E80-\uD7FF\uF900-\uFFEF]/;

function isBeyondNunito(content: ReactNode): boolean {
  return typeof content === "string" && OTHER_SCRIPTS.test(content);
}
