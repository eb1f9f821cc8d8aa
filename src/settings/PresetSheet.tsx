import { PRESET_ML } from "../diary/limits";
import { AmountInput } from "../entry/AmountInput";
import { useAmount } from "../entry/useAmount";
import { t } from "../i18n/t";
import { Sheet } from "../ui/sheet/Sheet";
import { useSheet } from "../ui/sheet/sheets";

type Props = { valueMl: number | null; onSave: (valueMl: number, close: () => void) => void };

export function PresetSheet({ valueMl, onSave }: Props) {
  const amount = useAmount(valueMl, PRESET_ML);
  const { close } = useSheet();

  function save() {
    const typedMl = amount.readMl();
    if (typedMl !== null) onSave(typedMl, close);
  }

  return (
    <Sheet
      title={t("settings.preset")}
      confirm={{
        label: t("actions.save"),
        disabled: amount.isBlank || amount.isOutOfLimits,
        onPress: save,
      }}
    >
      <AmountInput store={amount.store} />
    </Sheet>
  );
}
