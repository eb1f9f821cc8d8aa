import Droplet from "lucide-react-native/icons/droplet";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnitChoice } from "../entry/UnitChoice";
import { usePhoneLocale } from "../services/useLocaleFor";
import { useDiaryWrite } from "../store/useDiaryWrite";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";

import { NoticePage } from "./NoticePage";

const POINTS = [
  { key: "tap", icon: Droplet, hue: "accent" },
  { key: "share", icon: FileText, hue: "sage" },
  { key: "private", icon: Lock, hue: "dusk" },
] as const;

/** Shown until it is accepted. */
export function NoticeScreen() {
  const { t } = useTranslation();
  const { writeSettings } = useDiaryWrite();
  const usesOunces = usePhoneLocale().region === "US";
  const accept = () => writeSettings({ disclaimerAccepted: true });

  const heading = (
    <>
      <Text role="heading" variant="hero">
        {t("app.name")}
      </Text>
      <Text>{t("notice.tagline")}</Text>
    </>
  );

  return (
    <NoticePage heading={heading} action={{ label: t("notice.accept"), onPress: accept }}>
      <Card>
        <Text>{t("notice.disclaimer")}</Text>
      </Card>
      {usesOunces && (
        <Section title={t("notice.unit")}>
          <UnitChoice />
        </Section>
      )}
      {POINTS.map(({ key, icon, hue }) => (
        <View key={key} style={styles.point}>
          <IconTile glyph={icon} hue={hue} />
          <Text>{t(`notice.${key}`)}</Text>
        </View>
      ))}
    </NoticePage>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", alignItems: "center", gap: space.md, paddingHorizontal: space.xs },
});
