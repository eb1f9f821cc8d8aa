import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { PRESET_ML } from "../diary/limits";
import { isBlank } from "../entry/amount";
import { AmountDisplay } from "../entry/AmountDisplay";
import { Keypad } from "../entry/Keypad";
import { useAmount } from "../entry/useAmount";
import { Sheet } from "../ui/sheet/Sheet";
import { useCloseSheet } from "../ui/sheet/sheets";

type Props = {
  valueMl: number | null;
  /** Gives whether it was saved. */
  onSave: (valueMl: number) => boolean;
};

export function PresetSheet({ valueMl, onSave }: Props) {
  const { t } = useTranslation();
  const amount = useAmount(valueMl, PRESET_ML);
  const close = useCloseSheet();
  const blockedBecause = useStore(amount.store, isBlank) ? t("amount.blank") : amount.error;

  function save() {
    const typedMl = amount.readMl();
    if (typedMl !== null && onSave(typedMl)) close();
  }

  return (
    <Sheet
      title={t("settings.preset")}
      confirm={{
        label: t("actions.save"),
        disabled: blockedBecause !== null,
        onPress: save,
      }}
      blockedBecause={blockedBecause}
      hasChanges={amount.isTouched}
    >
      <AmountDisplay store={amount.store} />
      <Keypad store={amount.store} />
    </Sheet>
  );
}
