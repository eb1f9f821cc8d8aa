import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { leaveScreen, PushedScreen } from "../ui/PushedScreen";
import { Text } from "../ui/Text";

const TOPICS = ["stored", "collected", "shared", "permissions", "deleting", "questions"] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t("privacy.title")}>
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <Text role="heading" variant="heading">
            {t(`privacy.${topic}.title`)}
          </Text>
          <Text>{t(`privacy.${topic}.body`)}</Text>
        </Card>
      ))}
      <Button label={t("actions.done")} variant="neutral" onPress={leaveScreen} />
    </PushedScreen>
  );
}
