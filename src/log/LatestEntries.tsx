import { router } from "expo-router";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { type Entry, entryKey, isVoid } from "../diary/entry";
import { type LocalDay, localDayOf, MINUTE_MS } from "../diary/localTime";
import type { VolumeUnit } from "../diary/units";
import { editEntry } from "../entry/editEntry";
import { EntryRow } from "../entry/EntryRow";
import { useLocale } from "../i18n/LocaleProvider";
import { usePresentMinute } from "../services/Present";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";

/** Long enough to find the jug, read it and wash. */
const RECENT_MS = 60 * MINUTE_MS;

type Props = { entries: Entry[]; today: LocalDay; unit: VolumeUnit };

export function LatestEntries({ entries, today, unit }: Props) {
  const { t, formatRelativeDay } = useLocale();
  const now = usePresentMinute().occurredAt;
  const newestVoid = entries.find(isVoid);
  const awaitsAmount = newestVoid?.volumeMl === null && now - newestVoid.occurredAt < RECENT_MS;
  return (
    <View style={styles.list}>
      <Section title={t("log.latest")}>
        {entries.length === 0 && (
          <EmptyState message={t("log.empty")}>
            <Button
              label={t("help.title")}
              variant="neutral"
              onPress={() => router.navigate("/help")}
            />
          </EmptyState>
        )}
        {entries.map((entry, index) => {
          const day = localDayOf(entry);
          const above = entries[index - 1];
          const startsAnotherDay = day !== (above ? localDayOf(above) : today);
          return (
            <Fragment key={entryKey(entry)}>
              {startsAnotherDay && (
                <Text variant="detail" color="textSoft" centered>
                  {formatRelativeDay(day, today, "weekdayShort")}
                </Text>
              )}
              <EntryRow
                entry={entry}
                unit={unit}
                onPress={editEntry}
                offersAmount={awaitsAmount && entry === newestVoid}
              />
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
