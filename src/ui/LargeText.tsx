import { createContext, type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BLANK_LINE, Text } from "./Text";

/** Text counts as large beyond this many times its usual size. */
export const LARGE_TEXT_SCALE = 1.2;
const USUAL_LINE_HEIGHT = 23.4;

const IsTextLarge = createContext(false);

/**
 * Tells its children whether text is large enough to need another arrangement. It measures a real
 * line, because the size of text does not follow the reported scale on every system.
 */
export function MeasureText({ children }: { children: ReactNode }) {
  const [lineHeight, setLineHeight] = useState(0);

  return (
    <IsTextLarge value={lineHeight > USUAL_LINE_HEIGHT * LARGE_TEXT_SCALE}>
      <View
        aria-hidden
        testID="text-gauge"
        onLayout={({ nativeEvent }) => setLineHeight(nativeEvent.layout.height)}
        style={styles.gauge}
      >
        <Text>{BLANK_LINE}</Text>
      </View>
      {children}
    </IsTextLarge>
  );
}

export function useIsTextLarge(): boolean {
  return useContext(IsTextLarge);
}

const styles = StyleSheet.create({
  gauge: { position: "absolute" },
});
