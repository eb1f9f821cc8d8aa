import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { useLocale } from "../../i18n/LocaleProvider";
import { Button, type ButtonProps } from "../Button";
import { TextButton } from "../TextButton";
import { useColors } from "../theme";
import { radius, size, space } from "../tokens";

type Props = {
  children: ReactNode;
  confirm: ButtonProps | undefined;
  drag: PanGesture;
  onCancel: (() => void) | undefined;
};

/** The part of a sheet that stays put, and the only part that drags. */
export function SheetHeader({ children, confirm, drag, onCancel }: Props) {
  const { t } = useLocale();
  const colors = useColors();

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.header}>
        <View style={[styles.grip, { backgroundColor: colors.outline }]} />
        <View style={[styles.row, !children && styles.wrapping]}>
          <TextButton label={t("actions.cancel")} color="textSoft" onPress={onCancel} />
          {children}
          {confirm ? (
            <Button {...confirm} style={styles.confirm} />
          ) : (
            <View style={styles.noConfirm} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.xs },
  wrapping: { flexWrap: "wrap", rowGap: 0 },
  confirm: { paddingHorizontal: space.md },
  noConfirm: { width: size.touch },
  grip: { alignSelf: "center", width: 40, height: 4, borderRadius: radius.pill, opacity: 0.5 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
});
