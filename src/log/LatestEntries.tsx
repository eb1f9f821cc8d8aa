import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { entryDay } from "../diary/days";
import type { Entry } from "../diary/entry";
import type { LocalDay } from "../diary/localTime";
import type { VolumeUnit } from "../diary/units";
import { KIND_ICONS } from "../entry/appearance";
import { editEntry } from "../entry/editEntry";
import { EntryRow } from "../entry/EntryRow";
import { formatRelativeDay } from "../i18n/dates";
import { t } from "../i18n/t";
import { EmptyState } from "../ui/EmptyState";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";

type Props = { entries: Entry[]; today: LocalDay; unit: VolumeUnit };

export function LatestEntries({ entries, today, unit }: Props) {
  return (
    <View style={styles.list}>
      <Section title={t("log.latest")}>
        {entries.length === 0 && <EmptyState icon={KIND_ICONS.void} message={t("log.empty")} />}
        {entries.map((entry, index) => {
          const day = entryDay(entry);
          const above = entries[index - 1];
          const startsAnotherDay = day !== (above ? entryDay(above) : today);
          return (
            <Fragment key={entry.id}>
              {startsAnotherDay && (
                <Text variant="detail" color="textSoft" centered>
                  {formatRelativeDay(day, today, "weekdayShort")}
                </Text>
              )}
              <EntryRow entry={entry} unit={unit} onPress={editEntry} />
            </Fragment>
          );
        })}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
});
