import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { KIND_ICONS } from "../entry/appearance";
import { useLocale } from "../i18n/LocaleProvider";
import { Icon } from "../ui/Icon";
import { useIsTextLarge } from "../ui/LargeText";
import { Text } from "../ui/Text";
import { useCardSurface, useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { SpringyTouchable } from "../ui/Touchable";
import { useIsScreenShort } from "../ui/useIsScreenShort";

import { useLogNow } from "./useLogNow";

const SHARE_OF_SCREEN = 0.19;

export const VoidButton = memo(function VoidButton() {
  const { t } = useLocale();
  const colors = useColors();
  const surface = useCardSurface();
  const minHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  const isShort = useIsScreenShort();
  const isTextLarge = useIsTextLarge();
  const logVoid = useLogNow("void");

  return (
    <SpringyTouchable
      label={`${t("entry.kinds.void")}, ${t("log.voidMeaning")}`}
      accessibilityHint={t("log.voidHint")}
      waitsForRest
      onPress={logVoid}
      style={[
        styles.button,
        surface,
        { minHeight, backgroundColor: colors.hero, borderColor: colors.accent },
      ]}
    >
      {!isTextLarge && <Icon glyph={KIND_ICONS.void} color="onHero" size={isShort ? 30 : 44} />}
      <Text variant={isTextLarge ? "largeHero" : "hero"} color="onHero">
        {t("entry.kinds.void")}
      </Text>
      <Text color="onHero" centered>
        {t("log.voidMeaning")}
      </Text>
    </SpringyTouchable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    padding: space.sm,
    borderRadius: radius.xl,
    borderWidth: 2,
  },
});
