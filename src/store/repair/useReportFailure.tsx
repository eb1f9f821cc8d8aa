import { isDamage } from "../../db/damage";
import { useLocale } from "../../i18n/LocaleProvider";
import { useServices } from "../../services/services";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/sheet/Sheet";
import { isSheetOpen, openSheet, useCloseSheet } from "../../ui/sheet/sheets";
import { announceAnyChange } from "../diaryStore";
import { useDiaryStore } from "../OpenDiary";

import { RepairStatus, repairTitle } from "./RepairStatus";
import { useRepair } from "./useRepair";

/** Shows a developer why work on the diary failed and, if the cause is damage, offers Repair. */
export function useReportFailure() {
  const { reportError } = useServices();

  return function reportFailure(error: unknown): void {
    reportError(error);
    if (isDamage(error) && !isSheetOpen(RepairSheet)) openSheet(<RepairSheet />);
  };
}

/** A sheet, so that whatever could not be saved is still there afterwards. */
function RepairSheet() {
  const locale = useLocale();
  const store = useDiaryStore();
  const close = useCloseSheet();
  const readAgain = () => announceAnyChange(store);
  const { state, button } = useRepair({ onRepaired: readAgain, onContinue: close });

  return (
    <Sheet title={repairTitle(locale, state)} isBusy={state.step === "running"}>
      <RepairStatus state={state} />
      <Button {...button} />
    </Sheet>
  );
}
