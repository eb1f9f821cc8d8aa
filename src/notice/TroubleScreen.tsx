import { t } from "../i18n/t";
import { useAnnouncement } from "../ui/announce";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

import { NoticePage } from "./NoticePage";

type Props = { trouble: "open" | "newer" | "crash"; onRetry: () => void };

/** Stands in for the whole app when the diary will not open or a screen will not draw. */
export function TroubleScreen({ trouble, onRetry }: Props) {
  const title = t(`trouble.${trouble}Title`);
  useAnnouncement(title);

  const heading = (
    <Text role="heading" variant="title">
      {title}
    </Text>
  );

  return (
    <NoticePage heading={heading} action={t("actions.retry")} onAction={onRetry}>
      <Card>
        <Text>{t(`trouble.${trouble}Body`)}</Text>
      </Card>
    </NoticePage>
  );
}
