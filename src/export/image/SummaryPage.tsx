import { Fragment, type Ref } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { FixedScale } from "../../ui/FixedScale";
import { Text } from "../../ui/Text";
import { Theme } from "../../ui/theme";
import { palettes, space } from "../../ui/tokens";
import type { Summary } from "../summary/summary";

import { SectionView } from "./SectionView";

export const IMAGE_PIXELS = { width: 1170, height: 2532 };

/** The page is designed on a grid 390 wide, where one step is three pixels. */
const PIXELS_PER_STEP = 3;
const MARGIN = 14;
const CONTENT_WIDTH = IMAGE_PIXELS.width / PIXELS_PER_STEP - 2 * MARGIN;

type Props = { ref: Ref<View>; summary: Summary; onLayout: () => void };

/**
 * The view that becomes the image. A capture is never laid out again, so the view itself covers
 * exactly the image's pixels at this screen's density.
 */
export function SummaryPage({ ref, summary, onLayout }: Props) {
  const density = PixelRatio.get();
  const zoom = PIXELS_PER_STEP / density;
  const plotSize = { width: CONTENT_WIDTH, height: plotHeight(summary) };
  const spacer = { flexGrow: 1, minHeight: space.xs * zoom, maxHeight: space.xl * zoom };
  const page = {
    width: IMAGE_PIXELS.width / density,
    height: IMAGE_PIXELS.height / density,
    padding: MARGIN * zoom,
    backgroundColor: palettes.paper.page,
  };

  return (
    <Theme palette={palettes.paper}>
      <FixedScale value={zoom}>
        <View ref={ref} testID="summary-page" collapsable={false} onLayout={onLayout} style={page}>
          <View>
            <Text variant="pageTitle">{summary.title}</Text>
            {summary.patientName && <Text variant="pageHeading">{summary.patientName}</Text>}
            <Text variant="pageHeading">{summary.subtitle}</Text>
            <Text variant="pageBody">{summary.extent}</Text>
          </View>
          {summary.sections.map((section) => (
            <Fragment key={section.title}>
              <View style={spacer} />
              <SectionView section={section} plotSize={plotSize} />
            </Fragment>
          ))}
          <View style={styles.footer}>
            {summary.footer.map((line) => (
              <Text key={line} variant="pageBody" color="textSoft">
                {line}
              </Text>
            ))}
          </View>
        </View>
      </FixedScale>
    </Theme>
  );
}

/** The plots share the height that the day rows leave. */
function plotHeight({ sections }: Summary): number {
  const plots = sections.filter(({ plot }) => plot).length;
  const rows = sections.find(({ table }) => table)?.table?.[0]?.columns[0]?.cells.length ?? 0;
  return plots > 1 ? 72 : Math.min(130, 180 - rows * 15);
}

const styles = StyleSheet.create({
  footer: { marginTop: "auto" },
});
