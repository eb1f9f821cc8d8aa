import { useState } from "react";

import { useLocale } from "../../i18n/LocaleProvider";
import { useServices } from "../../services/services";
import type { ButtonProps } from "../../ui/Button";
import { nextPaint } from "../../ui/nextPaint";

export type RepairState =
  { step: "offered" | "running" | "failed" } | { step: "done"; saved: number };

/** The steps of a repair, and the one button that leads through them. */
export function useRepair({
  onRepaired,
  onContinue,
}: {
  onRepaired?: () => void;
  onContinue: () => void;
}) {
  const { t } = useLocale();
  const { repairDiary, reportError } = useServices();
  const [state, setState] = useState<RepairState>({ step: "offered" });

  async function repair() {
    setState({ step: "running" });
    await nextPaint();
    try {
      setState({ step: "done", saved: repairDiary() });
    } catch (error) {
      reportError(error);
      return setState({ step: "failed" });
    }
    onRepaired?.();
  }

  const button: ButtonProps =
    state.step === "done"
      ? { label: t("repair.continue"), onPress: onContinue }
      : {
          label: t("repair.start"),
          disabled: state.step === "running",
          onPress: () => void repair(),
        };

  return { state, button };
}
