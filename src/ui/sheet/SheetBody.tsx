import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";

import { Scroller } from "../Scroller";
import { space } from "../tokens";
import { useTightGap } from "../useIsScreenShort";

type Props = { showsEnd?: boolean; children: ReactNode };

/** A sheet's text field comes last, so holding the end in view keeps it above the keyboard. */
export function SheetBody({ showsEnd, children }: Props) {
  const gap = useTightGap();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function followEnd() {
    if (showsEnd || Keyboard.isVisible()) scrollView.current?.scrollToEnd();
  }

  return (
    <Scroller
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      // Scrolling away puts the keyboard down, so that nothing pulls the user back to the end.
      onScrollBeginDrag={Keyboard.dismiss}
      onLayout={followEnd}
      onContentSizeChange={followEnd}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
