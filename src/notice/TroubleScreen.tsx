import { useEffect, useMemo } from "react";

import { isDamage } from "../db/damage";
import { NewerDatabaseError } from "../db/migrate";
import { useLocale } from "../i18n/LocaleProvider";
import { useServices } from "../services/services";
import { RepairStatus, repairTitle } from "../store/repair/RepairStatus";
import { useRepair } from "../store/repair/useRepair";
import { useAnnouncement } from "../ui/announce";
import { Card } from "../ui/Card";
import { useIsTextLarge } from "../ui/LargeText";
import { Text } from "../ui/Text";

import { NoticePage } from "./NoticePage";

type Props = { during: "open" | "crash"; error: unknown; onRetry: () => void };

/** Stands in for the whole app when the diary will not open or a screen will not draw. */
export function TroubleScreen({ during, error, onRetry }: Props) {
  const { t } = useLocale();
  const { isDiaryDamaged, reportError } = useServices();
  const trouble = useMemo(() => {
    if (error instanceof NewerDatabaseError) return "newer";
    return isDamage(error) || isDiaryDamaged() ? "damage" : during;
  }, [during, error, isDiaryDamaged]);

  // React reports a crash by itself, and the other screens name their cause.
  useEffect(() => {
    if (trouble === "open") reportError(error);
  }, [trouble, error, reportError]);

  if (trouble === "damage") return <RepairScreen onContinue={onRetry} />;
  return (
    <NoticePage
      heading={<Heading title={t(`trouble.${trouble}Title`)} />}
      action={{ label: t("actions.retry"), onPress: onRetry }}
    >
      <Card>
        <Text>{t(`trouble.${trouble}Body`)}</Text>
      </Card>
    </NoticePage>
  );
}

function RepairScreen({ onContinue }: { onContinue: () => void }) {
  const locale = useLocale();
  const { state, button } = useRepair({ onContinue });

  return (
    <NoticePage heading={<Heading title={repairTitle(locale, state)} />} action={button}>
      <RepairStatus state={state} />
    </NoticePage>
  );
}

function Heading({ title }: { title: string }) {
  const isTextLarge = useIsTextLarge();
  useAnnouncement(title);
  return (
    <Text role="heading" variant={isTextLarge ? "heading" : "title"}>
      {title}
    </Text>
  );
}
