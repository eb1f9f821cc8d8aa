import { Image, StyleSheet, View } from "react-native";

import type { DayRange } from "../../diary/ranges";
import { useLocale } from "../../i18n/LocaleProvider";
import { Button } from "../../ui/Button";
import { Progress } from "../../ui/Progress";
import { useColors } from "../../ui/theme";
import { radius } from "../../ui/tokens";
import { Warning } from "../../ui/Warning";

import { IMAGE_PIXELS } from "./SummaryPage";
import type { SummaryImage } from "./useSummaryImage";

/** Shows the captured file itself, so that a blank one is seen before it is sent. */
export function ImagePreview({ image, range }: { image: SummaryImage; range: DayRange }) {
  const { t, formatRange } = useLocale();
  const colors = useColors();

  if (image.hasFailed) {
    return (
      <Warning message={t("export.failed.png")}>
        <Button label={t("actions.retry")} onPress={image.retry} />
      </Warning>
    );
  }
  if (!image.file) return <Progress message={t("export.creating")} />;

  return (
    <View style={[styles.frame, { borderColor: colors.track }]}>
      <Image
        accessible
        role="img"
        aria-label={t("export.previewOf", { range: formatRange(range) })}
        source={{ uri: image.file.uri }}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: IMAGE_PIXELS.width / IMAGE_PIXELS.height,
    borderRadius: radius.sm,
    borderWidth: 1,
    overflow: "hidden",
  },
  image: { flex: 1 },
});
