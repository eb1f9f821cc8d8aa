import {
  ACTIVITIES,
  type EntryWithSymptoms,
  LEAK_SIZES,
  URGENCIES,
  VOID_LEAKS,
  type VoidEntry,
} from "../diary/entry";
import { useLocale } from "../i18n/LocaleProvider";
import { Choices } from "../ui/Choices";
import { Section } from "../ui/Section";
import { Segmented } from "../ui/Segmented";
import { Toggle } from "../ui/Toggle";

type Props = { entry: EntryWithSymptoms; onChange: (entry: EntryWithSymptoms) => void };

export function SymptomFields({ entry, onChange }: Props) {
  const { t } = useLocale();
  return (
    <>
      <UrgencyAndLeak entry={entry} onChange={onChange} />
      <Toggle
        label={t("entry.padChanged")}
        isOn={entry.padChanged}
        onChange={(padChanged) => onChange({ ...entry, padChanged })}
      />
    </>
  );
}

/** A leak on its own leads with its size, which cannot be "none". */
function UrgencyAndLeak({ entry, onChange }: Props) {
  const { t } = useLocale();
  switch (entry.kind) {
    case "void":
      return (
        <>
          <UrgencyField entry={entry} onChange={onChange} />
          <LeakField
            label={t("entry.leak")}
            sizes={VOID_LEAKS}
            value={entry.leak}
            onSelect={(leak) =>
              onChange({ ...entry, leak, activity: leak === "none" ? null : entry.activity })
            }
          />
          {entry.leak !== "none" && <ActivityField entry={entry} onChange={onChange} />}
        </>
      );
    case "leak":
      return (
        <>
          <LeakField
            label={t("entry.leakSize")}
            sizes={LEAK_SIZES}
            value={entry.leak}
            onSelect={(leak) => onChange({ ...entry, leak })}
          />
          <ActivityField entry={entry} onChange={onChange} />
          <UrgencyField entry={entry} onChange={onChange} />
        </>
      );
  }
}

function UrgencyField({ entry, onChange }: Props) {
  const { t } = useLocale();
  const { urgency } = entry;
  const options = URGENCIES.map((level) => ({
    value: level,
    text: t("entry.urgencyChoice", { level, word: t(`entry.urgencies.${level}`) }),
    label: t("entry.urgencyLevel", { level, word: t(`entry.urgencies.${level}`) }),
  }));

  return (
    <Section title={t("entry.urgency")}>
      <Choices
        label={t("entry.urgency")}
        options={options}
        value={urgency}
        onSelect={(level) => onChange({ ...entry, urgency: level === urgency ? null : level })}
      />
    </Section>
  );
}

function ActivityField({ entry, onChange }: Props) {
  const { t } = useLocale();
  return (
    <Section title={t("entry.activity")}>
      <Choices
        label={t("entry.activity")}
        options={ACTIVITIES.map((value) => ({ value, text: t(`entry.activities.${value}`) }))}
        value={entry.activity}
        onSelect={(chosen) =>
          onChange({ ...entry, activity: chosen === entry.activity ? null : chosen })
        }
      />
    </Section>
  );
}

type LeakFieldProps<Size> = {
  label: string;
  sizes: readonly Size[];
  value: Size;
  onSelect: (size: Size) => void;
};

function LeakField<Size extends VoidEntry["leak"]>({ sizes, ...rest }: LeakFieldProps<Size>) {
  const { t } = useLocale();
  const nameOf = (size: VoidEntry["leak"]) => t(`entry.leaks.${size}`);
  return (
    <Section title={rest.label}>
      <Segmented options={sizes.map((size) => ({ value: size, text: nameOf(size) }))} {...rest} />
    </Section>
  );
}
