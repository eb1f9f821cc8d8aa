import { StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { t } from "../../i18n/t";
import { Button, type ButtonProps } from "../Button";
import { TextButton } from "../TextButton";
import { useColors } from "../theme";
import { radius, space } from "../tokens";

import { SheetTitle } from "./SheetTitle";

type Props = {
  title: string | null;
  confirm: ButtonProps;
  drag: PanGesture;
  onCancel: (() => void) | undefined;
};

/** The part of a sheet that stays put, and the only part that drags. */
export function SheetHeader({ title, confirm, drag, onCancel }: Props) {
  const colors = useColors();

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.header}>
        <View style={[styles.grip, { backgroundColor: colors.outline }]} />
        <View style={styles.row}>
          <TextButton label={t("actions.cancel")} color="textSoft" onPress={onCancel} />
          {title && <SheetTitle title={title} />}
          <Button {...confirm} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm, gap: space.xs },
  grip: { alignSelf: "center", width: 40, height: 4, borderRadius: radius.pill, opacity: 0.5 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
});
