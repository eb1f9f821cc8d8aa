import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useServices } from "../services/services";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

export function About() {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <Section title={t("settings.about")}>
      <Card>
        <Text>{t("notice.disclaimer")}</Text>
        <Text>{t("settings.privacy")}</Text>
        <Text>{t("settings.loss")}</Text>
        <Text>{t("settings.translations")}</Text>
        <Button
          label={t("privacy.title")}
          variant="neutral"
          onPress={() => router.navigate("/privacy")}
        />
        <Text variant="detail" color="textSoft">
          {t("settings.version", { version: appVersion })}
        </Text>
      </Card>
    </Section>
  );
}
