import { memo } from "react";

import { type Entry, MARK_TYPES } from "../diary/entry";
import { useLocale } from "../i18n/LocaleProvider";
import { DrawnNext } from "../ui/DrawnNext";
import { Segmented } from "../ui/Segmented";

import { AmountDisplay } from "./AmountDisplay";
import { AmountOrUsualDrinks } from "./AmountOrUsualDrinks";
import { DrinkTypeGrid } from "./DrinkTypeGrid";
import { Keypad } from "./Keypad";
import { PresetChips } from "./PresetChips";
import { SymptomFields } from "./SymptomFields";
import type { AmountStore } from "./useAmount";

type Props = {
  entry: Entry;
  amountStore: AmountStore;
  offersUsual: boolean;
  onChange: (entry: Entry) => void;
};

/** The fields that only an entry of this kind has. Memoised, so that a key or a letter redraws none. */
export const KindFields = memo(function KindFields({
  entry,
  amountStore,
  offersUsual,
  onChange,
}: Props) {
  const { t } = useLocale();
  switch (entry.kind) {
    case "void":
      return (
        <>
          <AmountDisplay store={amountStore} />
          <PresetChips store={amountStore} kind="void" />
          <Keypad store={amountStore} />
          <DrawnNext>
            <SymptomFields entry={entry} onChange={onChange} />
          </DrawnNext>
        </>
      );
    case "intake":
      return (
        <>
          <DrinkTypeGrid entry={entry} onChange={onChange} />
          {offersUsual ? (
            <AmountOrUsualDrinks
              store={amountStore}
              onChoose={(type) => onChange({ ...entry, type })}
            />
          ) : (
            <AmountDisplay store={amountStore} />
          )}
          <PresetChips store={amountStore} kind="intake" />
          <Keypad store={amountStore} />
        </>
      );
    case "leak":
      return <SymptomFields entry={entry} onChange={onChange} />;
    case "mark":
      return (
        <Segmented
          label={t("entry.markType")}
          options={MARK_TYPES.map((value) => ({ value, text: t(`entry.kinds.${value}`) }))}
          value={entry.type}
          onSelect={(type) => onChange({ ...entry, type })}
        />
      );
  }
});
