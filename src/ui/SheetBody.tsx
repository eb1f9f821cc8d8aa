import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";

import { space } from "./tokens";

/** A sheet's text field comes last, so holding the end in view keeps it above the keyboard. */
export function SheetBody({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function followKeyboard() {
    if (Keyboard.isVisible()) scrollView.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={followKeyboard}
      onContentSizeChange={followKeyboard}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
});
