import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { DrinkType } from "../diary/entry";
import { latestAllowed } from "../diary/retime";
import { VolumeUnit } from "../diary/units";
import { RECENT_DRINK_COUNT, type UsualDrink, usualDrinks } from "../diary/usualDrinks";
import { useLocale } from "../i18n/LocaleProvider";
import { useServices } from "../services/services";
import { useDiary } from "../store/OpenDiary";
import { useIsTextLarge } from "../ui/LargeText";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

import { isBlank, prefilledAmount } from "./amount";
import { AmountDisplay } from "./AmountDisplay";
import type { AmountStore } from "./useAmount";

type Props = { store: AmountStore; onChoose: (type: DrinkType) => void };

/** The usual drinks lie where the amount will be, so that they cost no height and no key moves. */
export function AmountOrUsualDrinks({ store, onChoose }: Props) {
  const { t, formatAmount, formatWithUnit } = useLocale();
  const colors = useColors();
  const { unit, limitsMl } = store.getState();
  const usuals = useUsualDrinks(unit);
  const hasNoAmount = useStore(store, isBlank);
  const isTextLarge = useIsTextLarge();
  if (usuals.length === 0) return <AmountDisplay store={store} />;

  function choose({ type, volumeMl }: UsualDrink) {
    onChoose(type);
    store.setState(prefilledAmount(volumeMl, unit, limitsMl));
  }

  const chips = usuals.map((usual) => {
    const drink = t(`entry.drinks.${usual.type}`);
    return (
      <Touchable
        key={`${usual.type} ${usual.volumeMl}`}
        label={t("entry.usual", { drink, amount: formatWithUnit(usual.volumeMl, unit) })}
        onPress={() => choose(usual)}
        style={[styles.chip, { borderColor: colors.sage }]}
      >
        <Text variant="label" color="sage" centered>
          {t("entry.usual", { drink, amount: formatAmount(usual.volumeMl, unit) })}
        </Text>
      </Touchable>
    );
  });

  // Large text makes them taller than the amount, so they then keep a place of their own.
  const isCovered = hasNoAmount && !isTextLarge;
  return (
    <View>
      {isTextLarge && <Wrap>{chips}</Wrap>}
      <View aria-hidden={isCovered} style={isCovered && styles.covered}>
        <AmountDisplay store={store} />
      </View>
      {isCovered && <View style={[StyleSheet.absoluteFill, styles.cover]}>{chips}</View>}
    </View>
  );
}

function useUsualDrinks(unit: VolumeUnit): UsualDrink[] {
  const diary = useDiary();
  const { clock } = useServices();
  const [usuals] = useState(() =>
    usualDrinks(diary.latestDrinks(RECENT_DRINK_COUNT, latestAllowed(clock.now())), unit),
  );
  return usuals;
}

const styles = StyleSheet.create({
  covered: { opacity: 0 },
  cover: { flexDirection: "row", alignItems: "center", gap: space.sm },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.lg,
  },
});
