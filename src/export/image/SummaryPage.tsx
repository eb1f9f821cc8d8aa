import { Fragment, type Ref } from "react";
import { PixelRatio, View } from "react-native";

import { HourlyChart } from "../../report/HourlyChart";
import type { RangeReport } from "../../report/readRange";
import { seriesNames } from "../../report/seriesNames";
import { usePresent } from "../../services/Present";
import { FixedScale } from "../../ui/FixedScale";
import { Text } from "../../ui/Text";
import { Theme } from "../../ui/theme";
import { palettes, space } from "../../ui/tokens";
import { Wrap } from "../../ui/Wrap";
import { summaryText } from "../summaryText";

import { DayRows, FigureRow, Rule } from "./SummaryParts";

export const IMAGE_PIXELS = { width: 1170, height: 2532 };

/** The page is designed on a grid 390 wide, where one step is three pixels. */
const PIXELS_PER_STEP = 3;

type Props = { ref: Ref<View>; report: RangeReport; onDrawn: () => void };

/**
 * The view that becomes the image. A capture is never laid out again, so the view itself covers
 * exactly the image's pixels at this screen's density.
 */
export function SummaryPage({ ref, report, onDrawn }: Props) {
  const text = summaryText(report, usePresent().clockStyle);
  const series = seriesNames(report.range);
  const density = PixelRatio.get();
  const zoom = PIXELS_PER_STEP / density;
  const page = {
    width: IMAGE_PIXELS.width / density,
    height: IMAGE_PIXELS.height / density,
    padding: space.lg * zoom,
    backgroundColor: palettes.paper.page,
    gap: space.xs * zoom,
    justifyContent: report.entries.length > 0 ? "space-between" : "flex-start",
  } as const;

  return (
    <Theme palette={palettes.paper}>
      <FixedScale value={zoom}>
        <View ref={ref} testID="summary-page" collapsable={false} style={page}>
          <View>
            <Text variant="pageTitle">{text.title}</Text>
            <Text variant="small">{text.subtitle}</Text>
            <Text variant="pageBody">{text.extent}</Text>
            <Text variant="pageBody">{text.night}</Text>
          </View>
          <Rule zoom={zoom} />
          {text.figureGroups.map((group, index) => (
            <Fragment key={index}>
              <FigureRow group={group} />
              <Rule zoom={zoom} />
            </Fragment>
          ))}
          <View>
            <Wrap spread>
              <Text variant="pageLabel">{series.bars}</Text>
              <Text variant="pageLabel">{series.line}</Text>
            </Wrap>
            <HourlyChart
              report={report}
              unit="ml"
              showsIntake
              plotHeight={plotHeight(text.dayTable?.rows.length)}
              onDrawn={onDrawn}
            />
          </View>
          {text.dayTable && <DayRows table={text.dayTable} zoom={zoom} />}
          {text.fewestAndMost && <Text variant="pageLabel">{text.fewestAndMost}</Text>}
          <Text variant="pageBody">{text.disclaimer}</Text>
        </View>
      </FixedScale>
    </Theme>
  );
}

/** The chart gives up to the table the height of each day's row. */
function plotHeight(dayRows = 0): number {
  return 200 - dayRows * 16;
}
