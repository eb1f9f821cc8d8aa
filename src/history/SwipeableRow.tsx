import Trash from "lucide-react-native/icons/trash";
import { memo, useLayoutEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type Entry, entryKey } from "../diary/entry";
import type { VolumeUnit } from "../diary/units";
import { editEntry } from "../entry/editEntry";
import { EntryRow, showsTheSame } from "../entry/EntryRow";
import { useDeleteEntry } from "../entry/useDeleteEntry";
import { Icon } from "../ui/Icon";
import { useColors } from "../ui/theme";
import { radius, space } from "../ui/tokens";
import { noteOtherTouch } from "../ui/useSteadyPress";

/** Far enough that an unsteady scroll deletes nothing. */
const DELETE_DISTANCE = 120;

type Props = { entry: Entry; unit: VolumeUnit };

/** An entry's row that a swipe to the left or a long press deletes. */
export const SwipeableRow = memo(function SwipeableRow({ entry, unit }: Props) {
  const deleteEntry = useDeleteEntry();
  const remove = () => deleteEntry(entry);
  const swiped = useSharedValue(0);
  const [wasSwiped, setWasSwiped] = useState(false);

  // The list hands a deleted entry's row to another entry, even while a finger is on it. That entry
  // must neither arrive half swiped nor be deleted by a swipe that began on the first.
  const key = entryKey(entry);
  const touchedKey = useSharedValue(key);
  useLayoutEffect(() => swiped.set(0), [key, swiped]);

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${entry.id}`)
    .activeOffsetX(-16)
    .failOffsetY([-12, 12])
    .onBegin(() => touchedKey.set(key))
    .onStart(() => scheduleOnRN(setWasSwiped, true))
    .onUpdate(({ translationX }) => swiped.set(Math.max(0, -translationX)))
    .onEnd(({ translationX }, completed) => {
      scheduleOnRN(noteOtherTouch);
      const isFarEnough = -translationX >= DELETE_DISTANCE;
      if (completed && isFarEnough && touchedKey.get() === key) scheduleOnRN(remove);
      swiped.set(withTiming(0));
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -swiped.get() }] }));
  return (
    <>
      {wasSwiped && <Bin swiped={swiped} />}
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.row, rowStyle]}>
          <EntryRow entry={entry} unit={unit} onPress={editEntry} onLongPress={remove} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}, showsTheSame);

/** What a swipe uncovers. Most rows are never swiped, and go without. */
function Bin({ swiped }: { swiped: SharedValue<number> }) {
  const backgroundColor = useColors().danger;
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, swiped.get() / DELETE_DISTANCE) }));

  return (
    <Animated.View testID="bin" style={[styles.bin, { backgroundColor }, fade]}>
      <Icon glyph={Trash} color="onAccent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, marginVertical: space.xs },
  bin: {
    position: "absolute",
    top: space.xs,
    bottom: space.xs,
    right: space.lg,
    width: DELETE_DISTANCE - space.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
  },
});
