import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import type { Entry } from "../diary/entry";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { IconTile } from "../ui/Icon";
import { useIsTextLarge } from "../ui/LargeText";
import { Text } from "../ui/Text";
import { useCardSurface, useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

import { iconOf, KIND_HUES } from "./appearance";
import { describeEntry } from "./describeEntry";
import { loggableOf } from "./loggables";
import { useDeleteEntry } from "./useDeleteEntry";

/** Longer than the usual 500, so that a slow tap is still a tap. */
const LONG_PRESS_MS = 700;

type Props = {
  entry: Entry;
  unit: VolumeUnit;
  onPress: (entry: Entry) => void;
  onLongPress?: () => void;
  /** Invites the tap that opens it, in place of the dash for a missing amount. */
  offersAmount?: boolean;
};

/** One line of the timeline. */
export const EntryRow = memo(function EntryRow({
  entry,
  unit,
  onPress,
  onLongPress,
  offersAmount,
}: Props) {
  const locale = useLocale();
  const { t } = locale;
  const colors = useColors();
  const surface = useCardSurface();
  const present = usePresent();
  // Large text needs the whole width, so the time then stands above the card.
  const isTextLarge = useIsTextLarge();
  const deleteEntry = useDeleteEntry();
  const { time, title, volume, badges, note, sentence } = describeEntry(
    locale,
    entry,
    unit,
    present,
    offersAmount,
  );
  const hue = KIND_HUES[loggableOf(entry)];

  return (
    <Touchable
      label={sentence}
      onPress={() => onPress(entry)}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_MS}
      accessibilityActions={[{ name: "delete", label: t("actions.delete") }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "delete" && deleteEntry(entry)
      }
      style={!isTextLarge && styles.row}
    >
      <Text
        variant="label"
        color="textSoft"
        style={[styles.time, present.clockStyle === 12 && styles.wideTime]}
      >
        {time}
      </Text>
      <View style={[styles.card, surface]}>
        <IconTile glyph={iconOf(entry)} hue={hue} />
        <View style={styles.content}>
          <Wrap spread>
            <Text variant="strong">{title}</Text>
            {offersAmount && (
              <Text
                variant="label"
                color="accent"
                style={[styles.offer, { backgroundColor: colors.accentTint }]}
              >
                {t("log.addAmount")}
              </Text>
            )}
            {volume && !offersAmount && (
              <Text variant="strong" color={hue}>
                {volume}
              </Text>
            )}
          </Wrap>
          {badges.length > 0 && (
            <Wrap style={styles.badges}>
              {badges.map((badge) => (
                <Text
                  key={badge}
                  variant="detail"
                  color="amber"
                  style={[styles.badge, { backgroundColor: colors.amberTint }]}
                >
                  {badge}
                </Text>
              ))}
            </Wrap>
          )}
          {note && (
            <Text variant="detail" color="textSoft">
              {note}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}, showsTheSame);

/** Each read makes new entries, so a row compares their fields to know that it need not redraw. */
export function showsTheSame(
  { entry: a, ...restOfA }: { entry: Entry },
  { entry: b, ...restOfB }: { entry: Entry },
) {
  return shallow(a, b) && shallow(restOfA, restOfB);
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  time: { minWidth: 42, flexShrink: 0 },
  wideTime: { minWidth: 70 },
  card: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.md,
  },
  content: { flex: 1, gap: 2 },
  offer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    overflow: "hidden",
  },
  badges: { gap: space.xs },
  badge: { paddingHorizontal: space.sm, borderRadius: radius.sm, overflow: "hidden" },
});
