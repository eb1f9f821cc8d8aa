import { useContext } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { FixedScale } from "./FixedScale";
import { useColors } from "./theme";
import { type ColorName, typography } from "./tokens";

/** Every screen is laid out to hold text of twice the usual size. */
export const MAX_TEXT_SCALE = 2;

/** Takes the height of a line and shows nothing. */
export const BLANK_LINE = "\u00A0";

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
};

export function Text({ variant = "body", color = "text", centered, style, ...rest }: Props) {
  const colors = useColors();
  const fixedScale = useContext(FixedScale);
  const type: { fontSize: number; lineHeight?: number } = typography[variant];

  return (
    <NativeText
      allowFontScaling={fixedScale === null}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        type,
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
}
