import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { newEntry } from "../diary/entry";
import { KIND_HUES, KIND_ICONS } from "../entry/appearance";
import { EntrySheet } from "../entry/EntrySheet";
import { t } from "../i18n/t";
import { presentMoment } from "../services/Present";
import { useServices } from "../services/services";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { openSheet } from "../ui/sheet/sheets";
import { Text } from "../ui/Text";
import { useCardSurface, useColors } from "../ui/theme";
import { radius, size, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

import { useLogVoid } from "./useLogVoid";

const VOID_SHARE_OF_SCREEN = 0.19;

export const LogButtons = memo(function LogButtons() {
  return (
    <View style={styles.buttons}>
      <VoidButton />
      <Wrap>
        <SheetButton kind="intake" />
        <SheetButton kind="leak" />
      </Wrap>
    </View>
  );
});

function VoidButton() {
  const colors = useColors();
  const surface = useCardSurface();
  const minHeight = useWindowDimensions().height * VOID_SHARE_OF_SCREEN;
  const logVoid = useLogVoid();

  return (
    <Touchable
      label={t("entry.kinds.void")}
      accessibilityHint={t("log.voidHint")}
      onPress={logVoid}
      style={[
        styles.void,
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
}

function SheetButton({ kind }: { kind: "intake" | "leak" }) {
  const { clock, newId } = useServices();

  return (
    <Button
      label={t(`entry.kinds.${kind}`)}
      icon={KIND_ICONS[kind]}
      variant={KIND_HUES[kind]}
      onPress={() =>
        openSheet(<EntrySheet isNew entry={newEntry(kind, newId(), presentMoment(clock))} />)
      }
      style={styles[kind]}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  void: {
    alignItems: "center",
    justifyContent: "center",
    padding: space.sm,
    borderRadius: radius.xl,
    borderWidth: 2,
  },
  intake: { flexGrow: 12, minHeight: size.key },
  leak: { flexGrow: 1, minHeight: size.key },
});
