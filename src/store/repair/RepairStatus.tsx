import type { Locale } from "../../i18n/locale";
import { useLocale } from "../../i18n/LocaleProvider";
import { useAnnouncement } from "../../ui/announce";
import { Card } from "../../ui/Card";
import { Progress } from "../../ui/Progress";
import { Text } from "../../ui/Text";
import { Warning } from "../../ui/Warning";

import type { RepairState } from "./useRepair";

export function repairTitle({ t }: Locale, { step }: RepairState): string {
  return t(step === "done" ? "repair.doneTitle" : "repair.title");
}

export function RepairStatus({ state }: { state: RepairState }) {
  const { t } = useLocale();
  if (state.step === "done") return <Outcome saved={state.saved} />;

  return (
    <>
      {state.step === "running" && <Progress message={t("repair.running")} />}
      {state.step === "failed" && <Warning message={t("repair.failed")} />}
      <Card>
        <Text>{t("repair.offer")}</Text>
      </Card>
    </>
  );
}

function Outcome({ saved }: { saved: number }) {
  const { t } = useLocale();
  const message = t("repair.saved", { count: saved });
  useAnnouncement(message);

  return (
    <Card>
      <Text variant="strong">{message}</Text>
      <Text>{t("repair.next")}</Text>
    </Card>
  );
}
