import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { KIND_ICONS } from "../entry/appearance";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/Icon";
import { leaveScreen, PushedScreen } from "../ui/PushedScreen";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";
import { Wrap } from "../ui/Wrap";

const TOPICS = [
  { key: "voids", icon: KIND_ICONS.void, hue: "accent" },
  { key: "drinks", icon: KIND_ICONS.intake, hue: "sage" },
  { key: "marks", icon: KIND_ICONS.bed, hue: "dusk" },
  { key: "finish", icon: KIND_ICONS.up, hue: "dusk" },
  { key: "mistakes", icon: Pencil, hue: "amber" },
  { key: "share", icon: Share, hue: "sage" },
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <PushedScreen title={t("help.title")}>
      {TOPICS.map(({ key, icon, hue }) => (
        <Card key={key}>
          <Wrap style={styles.heading}>
            <IconTile glyph={icon} hue={hue} />
            <Text role="heading" variant="heading">
              {t(`help.${key}.title`)}
            </Text>
          </Wrap>
          <Text>{t(`help.${key}.body`)}</Text>
        </Card>
      ))}
      <Button label={t("actions.done")} variant="neutral" onPress={leaveScreen} />
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: space.md },
});
