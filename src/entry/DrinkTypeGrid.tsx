import { StyleSheet } from "react-native";

import { DRINK_TYPES, type IntakeEntry } from "../diary/entry";
import { useLocale } from "../i18n/LocaleProvider";
import { Icon } from "../ui/Icon";
import { useIsTextLarge } from "../ui/LargeText";
import { Text } from "../ui/Text";
import { useCardSurface, useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { useTightGap } from "../ui/useIsScreenShort";
import { Wrap } from "../ui/Wrap";

import { DRINK_ICONS } from "./appearance";

type Props = { entry: IntakeEntry; onChange: (entry: IntakeEntry) => void };

export function DrinkTypeGrid({ entry, onChange }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const surface = useCardSurface();
  const rowGap = useTightGap();
  const isTextLarge = useIsTextLarge();

  return (
    <Wrap role="radiogroup" aria-label={t("entry.type")} style={{ rowGap }}>
      {DRINK_TYPES.map((type) => {
        const isChosen = type === entry.type;
        const name = t(`entry.drinks.${type}`);
        return (
          <Touchable
            key={type}
            role="radio"
            label={name}
            aria-checked={isChosen}
            onPress={() => onChange({ ...entry, type })}
            style={[
              styles.tile,
              isTextLarge && styles.largeTile,
              surface,
              isChosen && { backgroundColor: colors.sage },
            ]}
          >
            <Icon glyph={DRINK_ICONS[type]} color={isChosen ? "onAccent" : "sage"} size={20} />
            <Text variant="label" color={isChosen ? "onAccent" : "text"}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.xs,
    padding: space.xs,
    borderRadius: radius.md,
  },
  largeTile: { flexBasis: "45%", flexDirection: "column" },
});
