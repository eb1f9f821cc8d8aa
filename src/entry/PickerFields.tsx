import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";

import type { LocalDay } from "../diary/localTime";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresent } from "../services/Present";
import { usePicker } from "../services/usePicker";
import { useDayPicker } from "../store/useDayPicker";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { useCardSurface } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

type Props<Value> = { label: string; value: Value; onChange: (value: Value) => void };

export function DayField({ label, value, onChange }: Props<LocalDay>) {
  const { formatRelativeDay } = useLocale();
  const { today } = usePresent();
  const pickDay = useDayPicker();

  return (
    <Field
      label={label}
      icon={Calendar}
      text={formatRelativeDay(value, today, "short")}
      onPress={() => pickDay({ title: label, day: value, onPick: onChange })}
    />
  );
}

/** The value is in minutes after midnight. */
export function MinuteField({ label, value, onChange }: Props<number>) {
  const { formatMinuteOfDay } = useLocale();
  const { clockStyle } = usePresent();
  const { pickMinute } = usePicker();

  return (
    <Field
      label={label}
      icon={Clock}
      text={formatMinuteOfDay(value, clockStyle)}
      onPress={() => pickMinute({ title: label, minute: value, onPick: onChange })}
    />
  );
}

type FieldProps = { label: string; icon: LucideIcon; text: string; onPress: () => void };

function Field({ label, icon, text, onPress }: FieldProps) {
  const { t } = useLocale();
  const surface = useCardSurface();

  return (
    <Touchable
      label={t("field.named", { label, value: text })}
      onPress={onPress}
      style={[styles.field, surface]}
    >
      <Icon glyph={icon} />
      <View style={styles.texts}>
        <Text variant="small" color="textSoft">
          {label}
        </Text>
        <Text variant="strong">{text}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    minWidth: "47%",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  texts: { flexShrink: 1 },
});
