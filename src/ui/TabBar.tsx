import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "./Icon";
import { useIsTextLarge } from "./LargeText";
import { Text } from "./Text";
import { useCardSurface, useColors } from "./theme";
import { radius, space } from "./tokens";
import { Touchable } from "./Touchable";

/** With large text, names of more letters than this in all need a second row. */
const LETTERS_IN_ONE_ROW = 24;

type Tab = { name: string; label: string; icon: LucideIcon };

type Props = {
  tabs: Tab[];
  selected: string | undefined;
  onSelect: (name: string) => void;
};

export function TabBar({ tabs, selected, onSelect }: Props) {
  const colors = useColors();
  const surface = useCardSurface();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  const isInTwoRows =
    useIsTextLarge() && tabs.map(({ label }) => label).join("").length > LETTERS_IN_ONE_ROW;

  return (
    <View style={{ backgroundColor: colors.page }}>
      <View
        role="tablist"
        style={[styles.bar, isInTwoRows && styles.twoRows, surface, { paddingBottom }]}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            {...tab}
            isSelected={tab.name === selected}
            isHalfWide={isInTwoRows}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}

type ButtonProps = Tab & { isSelected: boolean; isHalfWide: boolean; onSelect: Props["onSelect"] };

const TabButton = memo(function TabButton({
  name,
  label,
  icon,
  isSelected,
  isHalfWide,
  onSelect,
}: ButtonProps) {
  const colors = useColors();
  const ink = isSelected ? "accent" : "textSoft";

  return (
    <Touchable
      // VoiceOver has no trait for a tab, and would read one as plain text.
      role={Platform.OS === "ios" ? "button" : "tab"}
      label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[
        styles.tab,
        isHalfWide && styles.half,
        isSelected && { backgroundColor: colors.accentTint },
      ]}
    >
      {!isHalfWide && <Icon glyph={icon} color={ink} />}
      <Text variant="small" color={ink} centered maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    padding: space.sm,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  twoRows: { flexWrap: "wrap" },
  half: { minWidth: "40%", justifyContent: "center" },
  // Tabs are equal until large text makes a long name need more than its share.
  label: { minWidth: 56 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    paddingVertical: space.xs + 2,
    borderRadius: radius.lg,
  },
});
