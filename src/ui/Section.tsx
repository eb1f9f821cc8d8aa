import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Eyebrow } from "./Eyebrow";
import { space } from "./tokens";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Eyebrow role="heading" style={styles.title}>
        {title}
      </Eyebrow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  title: { paddingHorizontal: space.xs, paddingTop: space.xs },
});
