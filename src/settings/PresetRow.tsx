import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";

import type { Preset } from "../diary/presets";
import type { VolumeUnit } from "../diary/units";
import { useLocale } from "../i18n/LocaleProvider";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";
import { Wrap } from "../ui/Wrap";

/** An action that is left out is shown disabled. */
type Props = {
  preset: Preset;
  unit: VolumeUnit;
  onEdit: () => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onDelete?: () => void;
};

export function PresetRow({ preset, unit, onEdit, onMoveUp, onMoveDown, onDelete }: Props) {
  const { t, formatWithUnit } = useLocale();
  const volume = formatWithUnit(preset.valueMl, unit);
  const { kind } = preset;
  const backgroundColor = useColors().page;

  return (
    <Wrap spread role="group" aria-label={volume} style={[styles.row, { backgroundColor }]}>
      <Touchable
        label={t(`settings.editPreset.${kind}`, { volume })}
        onPress={onEdit}
        style={styles.value}
      >
        <Text variant="strong">{volume}</Text>
        <Icon glyph={Pencil} color="textSoft" size={16} />
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          label={t(`settings.moveUp.${kind}`, { volume })}
          icon={ArrowUp}
          onPress={onMoveUp}
        />
        <IconButton
          label={t(`settings.moveDown.${kind}`, { volume })}
          icon={ArrowDown}
          onPress={onMoveDown}
        />
        <IconButton
          label={t(`settings.deletePreset.${kind}`, { volume })}
          icon={Trash}
          color="danger"
          onPress={onDelete}
        />
      </View>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.sm },
  value: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
  },
  actions: { flexDirection: "row", marginLeft: "auto" },
});
