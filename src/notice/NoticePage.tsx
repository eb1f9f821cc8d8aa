import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, type ButtonProps } from "../ui/Button";
import { Landscape } from "../ui/Landscape";
import { Page } from "../ui/Page";
import { Scroller } from "../ui/Scroller";
import { useColors } from "../ui/theme";
import { ToastStack } from "../ui/toast/ToastStack";
import { size, space } from "../ui/tokens";

type Props = { heading: ReactNode; action: ButtonProps; children: ReactNode };

/** A whole-screen message with one way on, which stays in view at any text size. */
export function NoticePage({ heading, action, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { backgroundColor: colors.page, paddingBottom: insets.bottom }]}>
      <Page>
        <Scroller bounces={false} contentContainerStyle={styles.content}>
          <Landscape>
            <View style={styles.heading}>{heading}</View>
          </Landscape>
          <View style={styles.body}>{children}</View>
        </Scroller>
        <ToastStack barHeight={0} />
      </Page>
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  heading: { paddingTop: space.xxl },
  content: { flexGrow: 1 },
  body: { flexGrow: 0.6, padding: space.lg, gap: space.lg },
  action: { minHeight: size.key, margin: space.lg, marginTop: space.sm },
});
