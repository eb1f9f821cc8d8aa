import { toIsoDate, toIsoDateTime } from "../src/diary/localTime";
import type { DateTimeRequest } from "../src/services/services";
import { useColors } from "../src/ui/theme";
import { radius, space, typography } from "../src/ui/tokens";

export function DateTimeInput({ mode, title, value, lastDay, onPick }: DateTimeRequest) {
  const colors = useColors();
  const dateTime = toIsoDateTime(value);

  return (
    <input
      type={mode}
      aria-label={title}
      required
      defaultValue={mode === "date" ? dateTime.slice(0, 10) : dateTime.slice(11, 16)}
      max={lastDay === undefined ? undefined : toIsoDate(lastDay)}
      onChange={({ target }) => target.validity.valid && onPick(target.valueAsNumber)}
      style={{
        ...typography.key,
        padding: space.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.md,
        background: colors.card,
        color: colors.text,
        colorScheme: "light dark",
      }}
    />
  );
}
