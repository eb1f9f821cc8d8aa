import { moveEnd } from "../diary/ranges";
import { EXPORT_RANGE_DAYS } from "../diary/settings";
import { DayField } from "../entry/PickerFields";
import { useLocale } from "../i18n/LocaleProvider";
import { Segmented } from "../ui/Segmented";
import { Text } from "../ui/Text";
import { Wrap } from "../ui/Wrap";

import type { RangeChoice } from "./openingRange";
import type { ExportRange } from "./useExportRange";

export function RangePicker({ choice, range, choose, setCustom }: ExportRange) {
  const { t, formatRange } = useLocale();
  const lastDays = EXPORT_RANGE_DAYS.map((days) => ({
    value: days,
    text: t("counts.days", { count: days }),
    label: t("export.lastDays", { count: days }),
  }));

  return (
    <>
      <Segmented<RangeChoice>
        label={t("export.range")}
        options={[
          ...lastDays,
          { value: "custom", text: t("export.custom") },
          { value: "all", text: t("export.all") },
        ]}
        value={choice}
        onSelect={choose}
      />
      {choice === "custom" && (
        <Wrap>
          <DayField
            label={t("export.from")}
            value={range.first}
            onChange={(day) => setCustom(moveEnd(range, "first", day))}
          />
          <DayField
            label={t("export.to")}
            value={range.last}
            onChange={(day) => setCustom(moveEnd(range, "last", day))}
          />
        </Wrap>
      )}
      <Text variant="strong" centered>
        {formatRange(range)}
      </Text>
    </>
  );
}
