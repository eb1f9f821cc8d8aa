import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { KIND_ICONS } from "../entry/appearance";
import { t } from "../i18n/t";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { useCardSurface, useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

import { useLogNow } from "./useLogNow";

const SHARE_OF_SCREEN = 0.19;

export const VoidButton = memo(function VoidButton() {
  const colors = useColors();
  const surface = useCardSurface();
  const minHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  const logVoid = useLogNow("void");

  return (
    <Touchable
      label={t("entry.kinds.void")}
      accessibilityHint={t("log.voidHint")}
      onPress={logVoid}
      style={[
        styles.button,
        surface,
        { minHeight, backgroundColor: colors.hero, borderColor: colors.accent },
      ]}
    >
      <Icon glyph={KIND_ICONS.void} color="onHero" size={44} />
      <Text variant="hero" color="onHero">
        {t("entry.kinds.void")}
      </Text>
    </Touchable>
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
