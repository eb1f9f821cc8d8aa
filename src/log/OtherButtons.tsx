import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { MARK_TYPES, type MarkType, newEntry } from "../diary/entry";
import { EntrySheet } from "../entry/EntrySheet";
import { KindButton } from "../entry/KindButton";
import { presentMoment } from "../services/Present";
import { useServices } from "../services/services";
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

  const open = () =>
    openSheet(<EntrySheet purpose="new" entry={newEntry(kind, newId(), presentMoment(clock))} />);
  return <KindButton what={kind} onPress={open} style={styles[kind]} />;
}

function MarkButton({ type }: { type: MarkType }) {
  return <KindButton what={type} waitsForRest onPress={useLogNow(type)} style={styles.mark} />;
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  intake: { flexGrow: 12, minHeight: size.key },
  leak: { flexGrow: 1, minHeight: size.key },
  mark: { flexGrow: 1, paddingHorizontal: space.sm },
});
