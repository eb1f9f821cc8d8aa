import type { HourBin } from "../../diary/hourBins";
import { DAY_MINUTES } from "../../diary/localTime";
import { nightBands, type NightWindow } from "../../diary/night";
import { ML_PER_UNIT, type VolumeUnit } from "../../diary/units";
import type { ClockStyle } from "../../i18n/dates";
import type { Locale } from "../../i18n/locale";
import type { RangeReport } from "../readRange";

import { type Axis, type Bar, inSlot, type Look, type Plot } from "./plot";
import { intakeMaximum, voidsMaximum } from "./scale";

const VOIDS_SHARE_OF_HOUR = 0.42;
const INTAKE_SHARE_OF_HOUR = 0.88;

type Options = {
  /** Null leaves intake out. */
  intakeUnit: VolumeUnit | null;
  clockStyle: ClockStyle;
  isTextLarge: boolean;
};

/** Voids by hour of day, with intake behind them and the night shaded to the minute. */
export function hourlyPlot(locale: Locale, { stats, night }: RangeReport, options: Options): Plot {
  return {
    ...hourlyFrame(locale, night, options),
    ...hourlyBars(locale, stats.hourBins, options.intakeUnit),
  };
}

/** The part of that plot which changes with the entries. */
export function hourlyBars(
  locale: Locale,
  bins: HourBin[],
  intakeUnit: VolumeUnit | null,
): Pick<Plot, "bars" | "leftAxis" | "rightAxis"> {
  const voids = voidsSeries(locale, bins);
  const intake = intakeUnit && intakeSeries(locale, bins, intakeUnit);

  return {
    bars: [...(intake?.bars ?? []), ...voids.bars],
    leftAxis: voids.axis,
    rightAxis: intake?.axis ?? null,
  };
}

/** The part which does not. */
export function hourlyFrame(
  { t, formatHour, formatNight }: Locale,
  night: NightWindow,
  { intakeUnit, clockStyle, isTextLarge }: Options,
): Pick<Plot, "bands" | "labels" | "legend"> {
  const hoursPerLabel = (clockStyle === 12 ? 6 : 3) * (isTextLarge ? 2 : 1);
  return {
    bands: nightBands(night).map(({ startMin, endMin }) => ({
      look: "nightWindow",
      left: startMin / DAY_MINUTES,
      width: (endMin - startMin) / DAY_MINUTES,
      height: 1,
    })),
    labels: Array.from({ length: 24 / hoursPerLabel }, (_, index) => ({
      left: (index * hoursPerLabel) / 24,
      text: formatHour(index * hoursPerLabel, clockStyle),
    })),
    legend: [
      { look: "voids", text: t("days.voids") },
      ...(intakeUnit ? [{ look: "intake", text: t("days.intake") } as const] : []),
      { look: "nightWindow", text: t("chart.night", { night: formatNight(night, clockStyle) }) },
    ],
  };
}

type Series = { axis: Axis; bars: Bar[] };

function voidsSeries({ t }: Locale, bins: HourBin[]): Series {
  const voids = bins.map((bin) => bin.voids);
  const max = voidsMaximum(voids);
  return {
    axis: { name: t("days.voids"), max, color: "accent" },
    bars: barsOf(voids, max, "voids", VOIDS_SHARE_OF_HOUR),
  };
}

function intakeSeries({ unitName }: Locale, bins: HourBin[], unit: VolumeUnit): Series {
  const amounts = bins.map((bin) => bin.intakeMl / ML_PER_UNIT[unit]);
  const max = intakeMaximum(amounts, unit);
  return {
    axis: { name: unitName(unit), max, color: "sage" },
    bars: barsOf(amounts, max, "intake", INTAKE_SHARE_OF_HOUR),
  };
}

function barsOf(values: number[], max: number, look: Look, shareOfHour: number): Bar[] {
  return values
    .map((value, hour) => ({ look, ...inSlot(hour, 24, shareOfHour), height: value / max }))
    .filter(({ height }) => height > 0);
}
