import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { MARK_TYPES, type MarkType, newEntry } from "../diary/entry";
import { KIND_HUES, KIND_ICONS, MARK_ICONS } from "../entry/appearance";
import { EntrySheet } from "../entry/EntrySheet";
import { t } from "../i18n/t";
import { presentMoment } from "../services/Present";
import { useServices } from "../services/services";
import { Button } from "../ui/Button";
import { openSheet } from "../ui/sheet/sheets";
import { size, space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

import { useLogNow } from "./useLogNow";

/** What can be logged besides a void. */
export const OtherButtons = memo(function OtherButtons() {
  return (
    <View style={styles.rows}>
      <Wrap>
        <SheetButton kind="intake" />
        <SheetButton kind="leak" />
      </Wrap>
      <Wrap>
        {MARK_TYPES.map((type) => (
          <MarkButton key={type} type={type} />
        ))}
      </Wrap>
    </View>
  );
});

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

function MarkButton({ type }: { type: MarkType }) {
  const logMark = useLogNow(type);

  return (
    <Button
      label={t(`entry.kinds.${type}`)}
      icon={MARK_ICONS[type]}
      variant={KIND_HUES.mark}
      onPress={logMark}
      style={styles.mark}
    />
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  intake: { flexGrow: 12, minHeight: size.key },
  leak: { flexGrow: 1, minHeight: size.key },
  mark: { flexGrow: 1, paddingHorizontal: space.sm },
});
