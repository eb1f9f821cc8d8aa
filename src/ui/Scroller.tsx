import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import { type Ref, useState } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";

import { useLocale } from "../i18n/LocaleProvider";

import { Icon } from "./Icon";
import { useIsTextLarge } from "./LargeText";
import { Text } from "./Text";
import { useColors } from "./theme";
import { radius, space } from "./tokens";

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A scrolling column. With large text little fits at once, so it then says when there is more. */
export function Scroller(props: Props) {
  return useIsTextLarge() ? <SignpostedScroller {...props} /> : <ScrollView {...props} />;
}

function SignpostedScroller({ onLayout, onContentSizeChange, ...rest }: Props) {
  const { t } = useLocale();
  const colors = useColors();
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  const hasMoreBelow = contentHeight - scrolled - viewHeight > space.xl;

  return (
    <View style={styles.frame}>
      <ScrollView
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y)}
        onLayout={(event) => {
          setViewHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        onContentSizeChange={(width, height) => {
          setContentHeight(height);
          onContentSizeChange?.(width, height);
        }}
        {...rest}
      />
      {hasMoreBelow && (
        <View aria-hidden style={[styles.sign, { backgroundColor: colors.toast }]}>
          <Icon glyph={ChevronsDown} color="onToast" />
          <Text variant="small" color="onToast">
            {t("app.moreBelow")}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  sign: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    pointerEvents: "none",
  },
});
