import { memo } from "react";
import type { TextProps } from "react-native";

import { useLocale } from "../i18n/LocaleProvider";

import { Text } from "./Text";

/** A small heading in capitals. `textTransform` would make them by the phone's language, not Rill's. */
export const Eyebrow = memo(function Eyebrow({
  children,
  ...rest
}: TextProps & { children: string }) {
  const { language } = useLocale();

  return (
    <Text variant="eyebrow" color="textSoft" {...rest}>
      {children.toLocaleUpperCase(language)}
    </Text>
  );
});
