import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsTextLarge } from "./LargeText";
import { Page } from "./Page";
import { Scroller } from "./Scroller";
import { Text } from "./Text";
import { size, space } from "./tokens";
import { Wrap } from "./Wrap";

type Props = {
  children: ReactNode;
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A page under a fixed title, clear of the status bar. */
export function Screen({ title, leading, trailing, children }: Props) {
  const isTextLarge = useIsTextLarge();
  const insets = useSafeAreaInsets();

  return (
    <Page>
      <Wrap spread style={[styles.header, { marginTop: insets.top }]}>
        <View style={styles.title}>
          {leading}
          <Text role="heading" variant={isTextLarge ? "heading" : "title"}>
            {title}
          </Text>
        </View>
        {trailing}
      </Wrap>
      {children}
    </Page>
  );
}

/** The scrolling column that holds a page's cards. */
export function ScreenBody({
  bottomInset = 0,
  children,
}: {
  bottomInset?: number;
  children: ReactNode;
}) {
  return (
    <Scroller contentContainerStyle={[styles.body, { paddingBottom: space.xl + bottomInset }]}>
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  title: { flexShrink: 1, flexDirection: "row", alignItems: "center", minHeight: size.touch },
  body: { paddingHorizontal: space.lg, gap: space.md },
});
