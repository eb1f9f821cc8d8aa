import { createContext, type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BLANK_LINE, Text } from "./Text";

/** A line of body text is about 23 high at the usual size. This is a fifth more. */
const LARGE_LINE_HEIGHT = 28;

const IsTextLarge = createContext(false);

/**
 * Tells its children whether text is large enough to need another arrangement. It measures a real
 * line, because the size of text does not follow the reported scale on every system.
 */
export function MeasureText({ children }: { children: ReactNode }) {
  const [lineHeight, setLineHeight] = useState(0);

  return (
    <IsTextLarge value={lineHeight > LARGE_LINE_HEIGHT}>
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
